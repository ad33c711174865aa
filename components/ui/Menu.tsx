import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type RowProps = {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function MenuRow({ icon, label, detail, danger, disabled, onPress }: RowProps) {
  const styles = useStyles();
  return (
    <Tappable disabled={disabled} onPress={onPress} style={styles.row}>
      <IconTile name={icon} />
      <Column fill>
        <Txt tone={danger ? 'error' : 'ink'}>{label}</Txt>
        {detail && (
          <Txt kind="caption" tone="inkHint">
            {detail}
          </Txt>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} tone="inkHint" />
    </Tappable>
  );
}

/** Rows grouped in a card. In a sheet, rows stand without it. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="tight">
      {title && (
        <Txt kind="label" tone="inkSoft">
          {title}
        </Txt>
      )}
      <View style={styles.group}>{children}</View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.fieldGap,
    paddingVertical: space.tight,
  },
  group: {
    paddingHorizontal: space.fieldGap,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
