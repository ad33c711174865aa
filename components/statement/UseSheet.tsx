import { useMemo, useState } from 'react';
import { choicesFor, contributorOf } from '@/domain/statement/choices';
import type { KeyedCredit } from '@/domain/statement/creditKeys';
import type { Line, NewPayment, Use } from '@/domain/statement/review';
import { fold, stripInvisible, tidy } from '@/domain/text';
import { usePurposeName } from '@/hooks/statement/usePurposeName';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { openPledges, purposesOf } from '@/store/selectors/statement';
import { MAX_LENGTH } from '@/types/fields';
import { TextBox } from '../form/TextBox';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

type Props = {
  credit: KeyedCredit;
  lines: readonly Line[];
  listId?: string;
  onChoose(use: Use): void;
  onClose(): void;
};

/** More than this many of a kind are reached by searching. */
const SHOWN = 4;

/** Lets the owner say what a credit pays: a pledge, or a gift that nobody had pledged to. */
export function UseSheet({ credit, lines, listId, onChoose, onClose }: Props) {
  const { t, money, date } = useTexts();
  const nameOf = usePurposeName(listId);
  const open = useAppSelector(openPledges);
  const purposes = useAppSelector((state) => purposesOf(state, listId));
  const [query, setQuery] = useState('');
  const [contributor, setContributor] = useState(() => contributorOf(credit));
  const [isNameMissing, setIsNameMissing] = useState(false);
  const { pledges, hasLikely } = useMemo(
    () => choicesFor(credit, open, lines),
    [credit, open, lines],
  );

  const sought = fold(query);
  const fits = (text: string) => !sought || fold(text).includes(sought);
  const foundPledges = pledges.filter((one) => fits(`${one.contributor} ${nameOf(one)}`));
  const foundPurposes = purposes.filter((purpose) => fits(nameOf(purpose)));
  const hidden = [foundPledges, foundPurposes].reduce(
    (count, found) => count + found.slice(SHOWN).length,
    0,
  );

  function recordFor(purpose: Omit<NewPayment, 'contributor'>) {
    if (!stripInvisible(contributor).trim()) return setIsNameMissing(true);
    onChoose({ payment: { ...purpose, contributor: tidy(contributor) } });
  }

  const pledgeRows = foundPledges.length > 0 && (
    <Column>
      <Txt kind="subtitle">{t('statement.use.pledges')}</Txt>
      {foundPledges.slice(0, SHOWN).map((pledge) => (
        <MenuRow
          key={pledge.id}
          icon="person-outline"
          label={pledge.contributor}
          detail={`${money(pledge.amount)} · ${nameOf(pledge)}`}
          onPress={() => onChoose({ pledges: [pledge] })}
        />
      ))}
    </Column>
  );

  return (
    <Sheet title={t('statement.use.title', { amount: money(credit.amount) })} onClose={onClose}>
      <Txt kind="caption" tone="inkHint">
        {[date(credit.date), credit.text].filter(Boolean).join(' · ')}
      </Txt>
      {Math.max(pledges.length, purposes.length) > SHOWN && (
        <TextBox
          label={t('statement.use.search')}
          hint={hidden > 0 ? t('statement.use.more', { count: hidden }) : undefined}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_LENGTH.label}
          autoCorrect={false}
        />
      )}
      {hasLikely && pledgeRows}
      {foundPurposes.length > 0 && (
        <Column gap="tight">
          <Txt kind="subtitle">{t('statement.use.payment')}</Txt>
          <TextBox
            label={t('statement.use.contributor')}
            error={isNameMissing ? t('statement.use.nameMissing') : undefined}
            value={contributor}
            onChangeText={(text) => {
              setContributor(text);
              setIsNameMissing(false);
            }}
            maxLength={MAX_LENGTH.label}
            autoCapitalize="words"
          />
          <Column>
            {foundPurposes.slice(0, SHOWN).map((purpose) => (
              <MenuRow
                key={purpose.giftId ?? purpose.listId}
                icon={purpose.giftId ? 'gift-outline' : 'cash-outline'}
                label={nameOf(purpose)}
                onPress={() => recordFor(purpose)}
              />
            ))}
          </Column>
        </Column>
      )}
      {!hasLikely && pledgeRows}
      {foundPledges.length + foundPurposes.length === 0 && (
        <Txt tone="inkSoft">{t(sought ? 'statement.use.noMatch' : 'statement.use.nothing')}</Txt>
      )}
    </Sheet>
  );
}
