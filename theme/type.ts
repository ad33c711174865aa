export const faces = {
  heading: 'Fraunces_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
};

const style = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = {
  display: style(faces.heading, 32, 40),
  headline: style(faces.heading, 24, 32),
  title: style(faces.heading, 20, 28),
  subtitle: style(faces.heading, 18, 24),
  body: style(faces.regular, 16, 24),
  strong: style(faces.bold, 16, 24),
  label: style(faces.medium, 14, 20),
  note: style(faces.regular, 14, 20),
  caption: style(faces.medium, 12, 16),
};

export type TextKind = keyof typeof textStyles;
