import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';

/** An icon on a small tile for rows, or in a large tinted circle. */
export function IconTile({ name, large }: { name: IconName; large?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, large && styles.large]}>
      <Icon name={name} size={large ? 28 : 20} tone="brand" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
  large: { width: 56, height: 56, borderRadius: radius.pill, backgroundColor: colors.brandTint },
}));
