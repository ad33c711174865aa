import { useState } from 'react';
import { useRuleText } from '@/hooks/santa/useRuleText';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { pairRulesOf, participantsOf } from '@/store/selectors/santa';
import { Chips } from '../ui/Chips';
import { EmptyCard } from '../ui/EmptyCard';
import { MenuGroup, MenuRow } from '../ui/Menu';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = { santaId: string; canAdd: boolean };

function Participants({ santaId, canAdd }: Props) {
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t } = useTexts();
  const group = useAppSelector((state) => participantsOf(state, santaId));
  const add = {
    label: t('santa.person.add'),
    onPress: () =>
      withRoom('participants', () => stack.navigate('ParticipantEditor', { santaId }), santaId),
  };

  if (group.length === 0) {
    return (
      <EmptyCard
        icon="people-outline"
        title={t('santa.nobody.title')}
        body={t('santa.nobody.body')}
        action={canAdd ? add : undefined}
      />
    );
  }
  return (
    <>
      {canAdd && <PillButton look="soft" icon="person-add-outline" {...add} />}
      <MenuGroup>
        {group.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon="person-outline"
            label={name}
            onPress={() => stack.navigate('ParticipantEditor', { santaId, participantId: id })}
          />
        ))}
      </MenuGroup>
    </>
  );
}

function Exclusions({ santaId, canAdd }: Props) {
  const stack = useStack();
  const { t } = useTexts();
  const textOf = useRuleText();
  const rules = useAppSelector((state) => pairRulesOf(state, santaId));

  return (
    <>
      {canAdd && (
        <PillButton
          look="soft"
          icon="add"
          label={t('santa.exclusion.add')}
          onPress={() => stack.navigate('ExclusionEditor', { santaId })}
        />
      )}
      {rules.length === 0 ? (
        <Txt kind="note" tone="inkSoft" center>
          {t('santa.exclusion.none')}
        </Txt>
      ) : (
        <MenuGroup>
          {rules.map((rule) => (
            <MenuRow
              key={rule.giverId + rule.receiverId}
              icon={rule.bothWays ? 'swap-horizontal' : 'arrow-forward'}
              label={textOf(rule)}
              onPress={() => stack.navigate('PairEditor', { santaId, rule })}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}

/** The participants and the exclusions take turns, so that neither lies below 50 rows. */
export function DraftGroup(props: Props) {
  const { t } = useTexts();
  const [chosen, choose] = useState<'people' | 'exclusions'>('people');
  const size = useAppSelector((state) => participantsOf(state, props.santaId).length);
  const count = useAppSelector((state) => pairRulesOf(state, props.santaId).length);
  if (size < 2) return <Participants {...props} />;

  return (
    <>
      <Chips
        label={t('santa.show')}
        value={chosen}
        onChange={choose}
        choices={[
          { value: 'people', label: t('santa.peopleTab') },
          { value: 'exclusions', label: t('santa.exclusionsTab', { count }) },
        ]}
      />
      {chosen === 'people' ? <Participants {...props} /> : <Exclusions {...props} />}
    </>
  );
}
