import { useState } from 'react';
import { amountsFor, isTooMuch } from '@/domain/guest/amounts';
import { sharesOf, withoutZeroCentavos } from '@/domain/guest/gift';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { TextBox } from '../form/TextBox';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { CountBox } from './CountBox';

type Props = {
  /** Absent for money to the list as a whole. */
  gift: SharedGift | undefined;
  amount: number | undefined;
  /** Whether the guest has tried to go on without an amount. */
  isNeeded: boolean;
  onChange(amount: number | undefined): void;
};

function FreeAmount({ gift, amount, isNeeded, onChange }: Props) {
  const rules = useFieldRules();
  const { guest, money, amount: asTyped } = useTexts();
  const [typed, setTyped] = useState(asTyped(amount));
  const read = rules.positiveMoney(typed);
  const { round, rest } = amountsFor(gift);
  const choices = [
    ...round.map((each) => ({ value: asTyped(each), label: withoutZeroCentavos(money(each)) })),
    ...(rest ? [{ value: asTyped(rest), label: `${guest.amount.remaining}: ${money(rest)}` }] : []),
  ];

  function type(text: string) {
    const typedNow = rules.positiveMoney(text);
    setTyped(text);
    onChange(typedNow.ok ? typedNow.value : undefined);
  }

  const blankError = isNeeded ? guest.amount.needed : undefined;
  return (
    <>
      <TextBox
        label={guest.amount.label}
        prefix="R$"
        inputMode="decimal"
        value={typed}
        onChangeText={type}
        error={read.ok ? undefined : typed.trim() ? read.reason : blankError}
      />
      {choices.length > 0 && (
        <Chips
          label={guest.amount.label}
          choices={choices}
          value={asTyped(amount)}
          onChange={type}
        />
      )}
    </>
  );
}

/** How much to chip in: some of the owner's shares, or an amount that starts empty. */
export function AmountChoice(props: Props) {
  const { gift, amount, onChange } = props;
  const { guest, money } = useTexts();
  const shares = gift && sharesOf(gift);
  const count = shares && amount ? amount / shares.amount : NaN;
  const [isByShares, setIsByShares] = useState(Number.isInteger(count));
  return (
    <>
      {shares && isByShares ? (
        <>
          <CountBox
            label={guest.choose.shares}
            hint={`${count} × ${money(shares.amount)} = ${money(count * shares.amount)}`}
            count={count}
            most={Math.max(shares.left, count)}
            onChange={(wanted) => onChange(wanted * shares.amount)}
          />
          <PillButton
            small
            look="plain"
            label={guest.choose.otherAmount}
            onPress={() => setIsByShares(false)}
          />
        </>
      ) : (
        <FreeAmount {...props} />
      )}
      {amount !== undefined && isTooMuch(gift, amount) && (
        <Notice kind="warning" text={guest.amount.over} />
      )}
    </>
  );
}
