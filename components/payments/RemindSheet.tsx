import { greetingName } from '@/domain/givers/samePerson';
import { duesOf, type Entry } from '@/domain/payments/ledger';
import { sumOf } from '@/domain/payments/listMoney';
import { buildPixCode } from '@/domain/pix';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts, type Texts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { ledgerOfList } from '@/store/selectors/payments';
import { pixOf, type WishList } from '@/types/wishList';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { KeyNotice } from './KeyNotice';

type Props = { list: WishList; person: string; onClose(): void };

function duesText(dues: readonly Entry[], list: WishList, { t, money }: Texts) {
  const amount = money(sumOf(dues.map(({ contribution }) => contribution)));
  const purposeOf = ({ gift }: Entry) => gift?.name ?? list.name;
  const [first] = dues;
  if (first && dues.every(({ gift }) => gift === first.gift)) {
    return t('payments.remind.one', { gift: purposeOf(first), amount });
  }
  const lines = dues.map((due) => `• ${purposeOf(due)}: ${money(due.contribution.amount)}`);
  return [t('payments.remind.several', { amount }), ...lines].join('\n');
}

/** A ready message with all that one person has yet to pay, and one code for the sum. */
export function RemindSheet({ list, person, onClose }: Props) {
  const texts = useTexts();
  const { t } = texts;
  const { send, copy } = useHandOff();
  const dues = duesOf(
    useAppSelector((state) => ledgerOfList(state, list.id)),
    person,
  );
  const name = dues[0]?.contribution.contributor;
  if (!name) return null;

  const account = pixOf(list);
  const amount = sumOf(dues.map(({ contribution }) => contribution));
  const code = account && buildPixCode({ ...account, amount });
  const message =
    code?.ok &&
    [
      `${t('payments.remind.greeting', { name: greetingName(name) })} ${duesText(dues, list, texts)}`,
      t('payments.remind.how', { holder: account?.name ?? '' }),
      code.value,
    ].join('\n\n');

  return (
    <Sheet title={t('payments.remind.title', { name })} onClose={onClose}>
      <KeyNotice list={list} />
      {code && !code.ok && <Notice kind="error" text={t('payments.code.unusable')} />}
      {message && (
        <>
          <Quote>{message}</Quote>
          <PillButton
            icon="paper-plane-outline"
            label={t('payments.remind.send')}
            onPress={() => send(message)}
          />
          <PillButton
            look="soft"
            icon="copy-outline"
            label={t('payments.remind.copyCode')}
            onPress={() => copy(code.value, t('payments.code.copied'))}
          />
          <Txt kind="caption" tone="inkHint" center>
            {t('payments.remind.tip')}
          </Txt>
        </>
      )}
    </Sheet>
  );
}
