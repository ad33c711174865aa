import { StyleSheet } from 'react-native';
import { isThanked, type Given, type Giver } from '@/domain/givers/byPerson';
import { hasArrived } from '@/domain/givers/entry';
import { givenText } from '@/hooks/givers/giverWords';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { setReceived, setThanked } from '@/store/commands/givers';
import { markPaid } from '@/store/commands/payments';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { useIsNarrow } from '../ui/insets';
import { PillButton } from '../ui/PillButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { Tick } from './Tick';

function GivenRow({ given, name, listId }: { given: Given; name: string; listId: string }) {
  const stack = useStack();
  const { run } = useCommand();
  const texts = useTexts();
  const { t } = texts;
  const { claim, money } = given;
  const what = givenText(given, texts);
  const isHere = hasArrived(money ?? claim);

  const edit = () =>
    money
      ? stack.navigate('ContributionEditor', {
          listId,
          giftId: money.giftId,
          contributionId: money.id,
        })
      : stack.navigate('GiverEditor', { giftId: claim.giftId, claimId: claim.id });

  function tick(isOn: boolean) {
    if (!money) run(setReceived(claim.id, isOn));
    // Taking a payment back is done with care, in its form.
    else if (!isOn) edit();
    else {
      const undoable = t('payments.markedPaid', { name, amount: texts.money(money.amount) });
      run(markPaid(money.id), { undoable });
    }
  }

  return (
    <Row gap="hair">
      <Tick
        spokenLabel={t(money ? 'givers.paidOf' : 'givers.receivedOf', { what, name })}
        value={isHere}
        onChange={tick}
      />
      <Tappable onPress={edit} style={styles.body}>
        <Txt kind="note">{what}</Txt>
        <Txt kind="caption" tone={isHere ? 'success' : money ? 'amber' : 'inkHint'}>
          {money
            ? t(`payments.statuses.${money.status}`)
            : t(isHere ? 'givers.received' : 'givers.notReceived')}
        </Txt>
      </Tappable>
    </Row>
  );
}

type Props = {
  giver: Giver;
  listId: string;
  onThank(key: string): void;
  onRename(key: string): void;
};

/** All that one person gives, with its ticks. */
export function GiverCard({ giver, listId, onThank, onRename }: Props) {
  const { run } = useCommand();
  const { t } = useTexts();
  const isNarrow = useIsNarrow();
  const { key, name, entries } = giver;
  return (
    <Card>
      <Column gap="hair">
        {name ? (
          <Tappable
            aria-label={t('givers.rename.title', { name })}
            onPress={() => onRename(key)}
            style={styles.name}
          >
            <Txt kind="subtitle" fill>
              {name}
            </Txt>
            <Icon name="create-outline" size={18} tone="inkHint" />
          </Tappable>
        ) : (
          <>
            <Txt kind="subtitle">{t('givers.unnamed')}</Txt>
            <Txt kind="caption" tone="inkHint">
              {t('givers.addName')}
            </Txt>
          </>
        )}
        {giver.given.map((given) => (
          <GivenRow
            key={given.id}
            given={given}
            name={name || t('givers.replies.unnamed')}
            listId={listId}
          />
        ))}
        {name !== '' && (
          <Row spread wrap>
            <Tick
              label={t('givers.thanked')}
              spokenLabel={t('givers.thankedOf', { name })}
              value={isThanked(giver)}
              onChange={(thanked) =>
                run(
                  setThanked(
                    entries.map(({ id }) => id),
                    thanked,
                  ),
                )
              }
            />
            <PillButton
              small
              look="plain"
              icon={isNarrow ? undefined : 'heart-outline'}
              label={t('givers.thanks.action')}
              spokenLabel={t('givers.thanks.title', { name })}
              onPress={() => onThank(key)}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', marginTop: -8 },
  body: { flex: 1, justifyContent: 'center' },
});
