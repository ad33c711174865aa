import { useMemo, useState } from 'react';
import { personKey } from '@/domain/givers/samePerson';
import { MAX_PEOPLE, parseNames, repeatedIn } from '@/domain/names';
import { candidatesOf, planSplit, type Correction } from '@/domain/payments/split';
import { useAppSelector } from '@/store/hooks';
import { contributionsOf } from '@/store/selectors/payments';
import type { Gift } from '@/types/gift';
import { useFieldRules } from '../useFieldRules';
import { useTexts } from '../useTexts';

const NOBODY = { people: [], skipped: [] };

/** A split as it is being made: what was typed and corrected, its plan, and what keeps it from saving. */
export function useSplit(gift: Gift) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const money = useAppSelector((state) => contributionsOf(state, gift.id));
  const [names, setNames] = useState('');
  const [typedTotal, setTotal] = useState(amount(gift.groupGoal));
  const [corrections, setCorrections] = useState<ReadonlyMap<string, Correction>>(new Map());
  const [chosenKeeps, setKeeps] = useState<Record<string, boolean>>({});
  const [sparesPaid, setSparesPaid] = useState(false);

  const read = useMemo(() => parseNames(names), [names]);
  const found = read.ok ? read.value : 'skipped' in read ? read : NOBODY;
  const candidates = useMemo(() => candidatesOf(found, corrections), [found, corrections]);
  const readTotal = useMemo(() => rules.positiveMoney(typedTotal), [rules, typedTotal]);

  const request = useMemo(() => {
    const people = candidates.flatMap(({ person, isLeftOut }) => (isLeftOut ? [] : person));
    const leftOut = candidates.flatMap(({ person, isLeftOut }) =>
      isLeftOut ? [[personKey(person.name), false] as const] : [],
    );
    const total = readTotal.ok ? readTotal.value : 0;
    return { people, total, sparesPaid, keeps: { ...chosenKeeps, ...Object.fromEntries(leftOut) } };
  }, [candidates, readTotal, sparesPaid, chosenKeeps]);
  const plan = useMemo(() => planSplit(gift, money, request), [gift, money, request]);
  const repeated = useMemo(() => repeatedIn(request.people), [request]);

  function namesFault() {
    if (repeated) return t('payments.split.errors.repeated', { name: repeated });
    if (read.ok || read.reason === 'noNames') return undefined;
    return t(`payments.split.errors.${read.reason}`, {
      name: 'name' in read ? read.name : '',
      max: MAX_PEOPLE,
    });
  }

  function totalFault() {
    if (!readTotal.ok) return readTotal.reason;
    return plan.isEnough ? undefined : t('payments.split.errors.tooSmall');
  }

  return {
    names,
    setNames,
    typedTotal,
    setTotal,
    setSparesPaid,
    correct: (key: string, fields: Correction) =>
      setCorrections((all) => new Map(all).set(key, { ...all.get(key), ...fields })),
    keep: (key: string, isKept: boolean) => setKeeps((all) => ({ ...all, [key]: isKept })),
    money,
    candidates,
    skipped: found.skipped,
    request,
    plan,
    namesFault: namesFault(),
    totalFault: totalFault(),
  };
}

export type Split = ReturnType<typeof useSplit>;
