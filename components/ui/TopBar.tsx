import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { useLeave } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { palettes } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { Row } from './Flex';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

type Props = {
  title: string;
  /** Brand-coloured, to run on into a `Hero`. Its buttons then take the tone `onBrand`. */
  onBrand?: boolean;
  children?: ReactNode;
};

function BrandStatusBar() {
  const style = usePalette() === palettes.dark ? 'dark' : 'light';
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

/** The head of a stacked screen: back, title and actions. */
export function TopBar({ title, onBrand, children }: Props) {
  const styles = useStyles();
  const { t } = useTexts();
  const leave = useLeave();
  const paddingTop = useSafeAreaInsets().top + space.tight;
  const tone = onBrand ? 'onBrand' : 'ink';
  return (
    <Row gap="hair" style={[styles.bar, onBrand && styles.brand, { paddingTop }]}>
      {onBrand && <BrandStatusBar />}
      <RoundButton icon="arrow-back" label={t('common.back')} tone={tone} onPress={leave} />
      <Txt kind={onBrand ? 'label' : 'title'} tone={tone} role="heading" numberOfLines={2} fill>
        {title}
      </Txt>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingLeft: space.tight, paddingRight: space.cardGap, paddingBottom: space.tight },
  brand: { backgroundColor: colors.brand },
}));
