import { useState } from 'react';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useTexts } from '@/hooks/useTexts';
import { ok } from '@/types/result';
import type { PixAccount } from '@/types/wishList';
import { TextBox } from '../form/TextBox';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { PixCode } from './PixCode';

type Props = {
  account: PixAccount;
  /** Without one, the amount may stay blank, for the payer to type at the bank. */
  suggested?: number;
  /** The gift's own share, offered beside the suggestion. */
  share?: number;
  /** An amount above this gets a warning. */
  remaining?: number;
};

/** An amount that can be edited, and its Pix code. A mistyped amount shows no code at all. */
export function PixCharge({ account, suggested, share, remaining }: Props) {
  const rules = useFieldRules();
  const { t, amount: shown, money } = useTexts();
  const [typed, setTyped] = useState(shown(suggested));
  const amount = typed.trim() || suggested ? rules.positiveMoney(typed) : ok(undefined);
  return (
    <>
      <TextBox
        label={t('payments.amount')}
        prefix="R$"
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
        hint={
          suggested
            ? t('payments.suggested', { amount: money(suggested) })
            : t('payments.anyAmount')
        }
        error={amount.ok ? undefined : amount.reason}
      />
      {share && suggested && Math.abs(share - suggested) > 1 && (
        <Chips
          label={t('payments.amount')}
          value={typed}
          onChange={setTyped}
          choices={[
            { value: shown(suggested), label: money(suggested) },
            { value: shown(share), label: t('payments.shareOf', { amount: money(share) }) },
          ]}
        />
      )}
      {remaining !== undefined && amount.ok && (amount.value ?? 0) > remaining && (
        <Notice kind="warning" text={t('payments.tooMuch', { amount: money(remaining) })} />
      )}
      {amount.ok && <PixCode account={account} amount={amount.value} />}
    </>
  );
}
