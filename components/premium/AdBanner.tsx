import { themedStyles } from '@/hooks/usePalette';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { ads } from '@/services/ads';
import { useAppSelector } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

export function AdBanner() {
  const styles = useStyles();
  const stack = useStack();
  const { t } = useTexts();
  const isPremium = useAppSelector((state) => state.device.isPremium);
  if (isPremium || !ads.banner()) return null;
  return (
    <Row spread wrap style={styles.banner}>
      <Txt kind="caption" tone="inkSoft">
        {t('premium.ad.placeholder')}
      </Txt>
      <PillButton
        small
        look="plain"
        label={t('premium.ad.remove')}
        onPress={() => stack.navigate('Paywall', {})}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    paddingLeft: space.fieldGap,
    borderRadius: radius.field,
    backgroundColor: colors.tile,
  },
}));
