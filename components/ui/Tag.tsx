import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

type Props = { label: string; icon?: IconName; tone?: Tone };

export function Tag({ label, icon, tone = 'inkSoft' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, tone === 'brand' && styles.tinted]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Txt kind="caption" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    maxWidth: '100%',
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: radius.field,
    backgroundColor: colors.tile,
  },
  tinted: { backgroundColor: colors.brandTint },
}));
