import { StyleSheet } from 'react-native';
import { toneOf, type Commitment } from '@/domain/guest/status';
import { useTexts } from '@/hooks/useTexts';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'time-outline', tone: 'inkSoft' },
  act: { icon: 'alert-circle-outline', tone: 'amber' },
} as const;

/** Where one of the user's choices stands with the list's owner. */
export function StatusLine({ row, owner }: { row: Commitment; owner: string | undefined }) {
  const { statuses } = useTexts().guest.mine;
  const { icon, tone } = LOOKS[toneOf(row)];
  return (
    <Row style={styles.line}>
      <Icon name={icon} tone={tone} />
      <Txt kind="note" tone={tone} fill>
        {statuses[row.status](owner, row.count)}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
