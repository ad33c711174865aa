import { useState } from 'preact/hooks';
import { amountsFor, isTooMuch, valueOf } from '../../../domain/guest/amounts';
import { sharesOf } from '../../../domain/guest/gift';
import { payableAccount } from '../../../domain/guest/payee';
import { progressOf } from '../../../domain/payments/groupGift';
import type { SharedGift, SharedList } from '../../../types/sharedList';
import { useTexts } from '../texts';
import type { ChoiceForm } from '../useChoice';
import { Field } from './Field';
import { Stepper } from './Stepper';

type Props<Gift> = { form: ChoiceForm; gift: Gift; list: SharedList };

function Chip({ label, isOn, onTap }: { label: string; isOn: boolean; onTap(): void }) {
  return (
    <button type="button" className="chip" aria-pressed={isOn} onClick={onTap}>
      {label}
    </button>
  );
}

/** For a gift that one person buys: how many, and whether to send its value instead. */
export function QuantityControls({ form, gift, list }: Props<SharedGift>) {
  const words = useTexts().t.choose;
  const { quantity = 1, amount } = form.choice;
  const value = payableAccount(list) && valueOf(gift, quantity);
  return (
    <>
      {form.most > 1 && (
        <Stepper
          label={words.quantity}
          value={quantity}
          most={form.most}
          onChange={form.setQuantity}
        />
      )}
      {(value ?? amount) && (
        <div role="group" aria-label={words.how} className="chips segments">
          <Chip label={words.buy} isOn={!amount} onTap={() => form.setAmount(undefined)} />
          <Chip
            label={words.sendValue}
            isOn={Boolean(amount)}
            onTap={() => form.setAmount(amount ?? value)}
          />
        </div>
      )}
    </>
  );
}

/** For a group gift, or the whole list: a number of the owner's shares, or any amount. */
export function AmountControls({ form, gift, list }: Props<SharedGift | undefined>) {
  const { t, money, roundMoney, date } = useTexts();
  const { amount = 0 } = form.choice;
  const shares = gift && sharesOf(gift);
  const [isFree, setIsFree] = useState(!shares || !amount || amount % shares.amount !== 0);
  const { round, rest } = amountsFor(gift);
  const offer = (centavos: number, label = roundMoney(centavos)) => (
    <Chip
      key={label}
      label={label}
      isOn={centavos === amount}
      onTap={() => form.setAmount(centavos)}
    />
  );

  return (
    <div className="amount screen-only">
      {shares && !isFree ? (
        <>
          <Stepper
            label={t.choose.shares}
            value={amount / shares.amount}
            most={Math.max(shares.left, amount / shares.amount)}
            onChange={(count) => form.setAmount(count * shares.amount)}
          />
          <div className="headline">
            <b className="price">{money(amount)}</b>
            <button type="button" className="plain" onClick={() => setIsFree(true)}>
              {t.choose.otherAmount}
            </button>
          </div>
        </>
      ) : (
        <>
          <Field
            inputRef={form.amountInput}
            label={t.amount.label}
            prefix="R$"
            inputMode="decimal"
            autocomplete="off"
            maxLength={24}
            placeholder={t.amount.any}
            value={form.amountText}
            onChange={form.typeAmount}
            error={form.amountError}
          />
          <div className="chips">
            {shares && offer(shares.amount, t.gift.shares(1, roundMoney(shares.amount)))}
            {round.map((centavos) => centavos !== shares?.amount && offer(centavos))}
            {rest && offer(rest, `${t.amount.remaining}: ${roundMoney(rest)}`)}
          </div>
        </>
      )}
      {gift?.group && isTooMuch(gift, amount) && (
        <p className="notice">
          {t.amount.over}{' '}
          {t.choose.missing(money(progressOf(gift.group).remaining), date(list.asOf))}
        </p>
      )}
    </div>
  );
}
