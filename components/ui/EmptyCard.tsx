import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PillButton } from './PillButton';
import { Txt } from './Txt';

type Props = {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress(): unknown };
  secondAction?: { label: string; icon?: IconName; onPress(): unknown };
};

export function EmptyCard({ icon, title, body, action, secondAction }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconTile name={icon} large />
      <Txt kind="subtitle" center>
        {title}
      </Txt>
      {body && (
        <Txt kind="note" tone="inkSoft" center>
          {body}
        </Txt>
      )}
      {action && <PillButton label={action.label} onPress={action.onPress} />}
      {secondAction && <PillButton look="soft" {...secondAction} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: space.cardGap,
    padding: space.section,
    borderRadius: radius.empty,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
