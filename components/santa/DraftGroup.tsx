import { useState } from 'react';
import { excludedBy } from '@/domain/santa/group';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { exclusionsOf, participantsOf } from '@/store/selectors/santa';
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
  const group = useAppSelector((state) => participantsOf(state, santaId));
  const exclusions = useAppSelector((state) => exclusionsOf(state, santaId));
  const rows = group.flatMap((giver) => {
    const excluded = excludedBy(exclusions, giver.id);
    const names = group.filter(({ id }) => excluded.includes(id)).map(({ name }) => name);
    return names.length > 0 ? { giver, names: names.join(', ') } : [];
  });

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
      {rows.length === 0 ? (
        <Txt kind="note" tone="inkSoft" center>
          {t('santa.exclusion.none')}
        </Txt>
      ) : (
        <MenuGroup>
          {rows.map(({ giver, names }) => (
            <MenuRow
              key={giver.id}
              icon="ban-outline"
              label={giver.name}
              detail={t('santa.exclusion.summary', { names })}
              onPress={() => stack.navigate('ExclusionEditor', { santaId, giverId: giver.id })}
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
  const count = useAppSelector((state) => exclusionsOf(state, props.santaId).length);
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
