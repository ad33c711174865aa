import { StyleSheet } from 'react-native';
import { choiceText } from '@/domain/guest/message';
import {
  actionOn,
  awaitsOwner,
  isGivenUp,
  needsTelling,
  type Commitment,
} from '@/domain/guest/status';
import type { Giving } from '@/hooks/saved/useGiving';
import { useDialogs } from '@/hooks/useDialogs';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import { space } from '@/theme/metrics';
import type { SharedGift } from '@/types/sharedList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { StatusLine } from './StatusLine';

type Props = {
  giving: Giving;
  /** Without a gift, it opens the money for the list as a whole. */
  onOpen(gift: SharedGift | undefined): void;
  onSendAgain(): unknown;
};

function ChoiceRow({ giving, row, onOpen }: Omit<Props, 'onSendAgain'> & { row: Commitment }) {
  const { t, guest, money } = useTexts();
  const { openLink } = useHandOff();
  const { absorbSecondTap } = useDialogs();
  const { choice, gift } = row;
  const title = choiceText(choice, guest.message, money);
  const offered = actionOn(row, giving.list);
  const link = choice.amount === undefined && gift?.link;
  const action = (label: string, onPress: () => unknown) => (
    <Tappable aria-label={`${label}: ${title}`} onPress={onPress} style={styles.action}>
      <Txt kind="label" tone="brand">
        {label}
      </Txt>
    </Tappable>
  );

  function toggle() {
    absorbSecondTap();
    if (isGivenUp(row)) giving.choose(choice);
    else giving.giveUp(choice.gift);
  }

  return (
    <Column gap="hair">
      <Txt kind="strong" tone={isGivenUp(row) ? 'inkHint' : 'ink'}>
        {title}
      </Txt>
      <StatusLine row={row} owner={giving.owner} />
      <Row wrap style={styles.actions}>
        {isGivenUp(row) ? (
          action(guest.mine.keepAfterAll, toggle)
        ) : (
          <>
            {link && action(t('gifts.openStore'), () => openLink(link))}
            {offered && action(guest.mine[offered], () => onOpen(gift))}
            {action(guest.mine.giveUp, toggle)}
          </>
        )}
      </Row>
    </Column>
  );
}

/** "Você vai dar": what the user chose from this list, pinned above it. */
export function MyChoices({ giving, onOpen, onSendAgain }: Props) {
  const { mine, tell } = useTexts().guest;
  const { commitments } = giving;
  if (commitments.length === 0) return null;
  return (
    <Card>
      <Txt kind="subtitle">{mine.title}</Txt>
      {commitments.map((row) => (
        <ChoiceRow
          key={row.choice.gift?.number ?? 'list'}
          giving={giving}
          row={row}
          onOpen={onOpen}
        />
      ))}
      {giving.memory.replies.length > 0 &&
        awaitsOwner(commitments) &&
        !needsTelling(commitments) && (
          <PillButton
            small
            look="soft"
            icon="chatbubble-outline"
            label={tell.again}
            onPress={onSendAgain}
          />
        )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: space.gutter, rowGap: 0 },
  action: { justifyContent: 'center' },
});
