import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/metrics';
import { textStyles } from '@/theme/type';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

export type FieldTexts = { label: string; hint?: string; error?: string };

/** A field's label above it, and its hint or error below. */
export function Labelled({ label, hint, error, children }: FieldTexts & { children: ReactNode }) {
  return (
    <Column gap="hair">
      <Txt kind="label" tone="inkSoft">
        {label}
      </Txt>
      {children}
      {error ? (
        <Row gap="hair" role="alert">
          <Icon name="alert-circle" size={16} tone="error" />
          <Txt kind="note" tone="error">
            {error}
          </Txt>
        </Row>
      ) : hint ? (
        <Txt kind="caption" tone="inkHint">
          {hint}
        </Txt>
      ) : null}
    </Column>
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    minHeight: size.field,
    paddingLeft: space.fieldGap,
    paddingRight: space.hair,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  // In ink: the brand's red would pass for an error.
  focused: {
    borderColor: colors.ink,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.ink}`,
  },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wrapping: {
    maxHeight: 160,
    paddingTop: space.fieldGap,
    paddingBottom: space.fieldGap,
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  multiline: { minHeight: 100, paddingVertical: space.cardGap, verticalAlign: 'top' },
}));
