import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { openingChoice, valueOf } from '../../domain/guest/amounts';
import { choiceFor, dropDraft } from '../../domain/guest/memory';
import { mostOf } from '../../domain/guest/status';
import { formatAmount, parseMoney } from '../../domain/money';
import type { Choice } from '../../domain/share/choices';
import type { SharedGift } from '../../types/sharedList';
import { useTexts } from './texts';
import type { Guest } from './useGuest';

/** A choice being filled in. Each edit is stored at once, so that a reload loses nothing. */
export function useChoice({ list, memory, change }: Guest, gift: SharedGift | undefined) {
  const { t, language } = useTexts();
  const isMoney = !gift || Boolean(gift.group);
  const most = gift && !isMoney ? mostOf(memory, list, gift) : 0;
  const [choice, setChoice] = useState(() => openingChoice(memory, gift, most));
  /** The amount as typed, which holds only in the language that it was typed in. */
  const [typed, setTyped] = useState<{ text: string; language: string }>();
  const [wasMissed, setWasMissed] = useState(false);
  const amountInput = useRef<HTMLInputElement>(null);

  // Closing the form drops a change to a choice already made. A reload does not come this way.
  useLayoutEffect(
    () => () => {
      if (gift) change((now) => (choiceFor(now.items, gift) ? dropDraft(now, gift) : now));
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `change` always writes the same slot
    [gift],
  );

  function edit(part: Choice, text?: string) {
    const draft = { ...choice, ...part };
    setChoice(draft);
    setTyped(text === undefined ? undefined : { text, language });
    change((now) => ({ ...now, draft }));
  }

  const formatted = choice.amount ? formatAmount(choice.amount, language) : '';
  const amountText = typed?.language === language ? typed.text : formatted;
  const parsed = parseMoney(amountText, language);
  const amountFault = parsed.ok ? undefined : t.amount.refusals[parsed.reason];
  const lacksAmount = isMoney && !choice.amount;

  return {
    choice,
    isMoney,
    paysByPix: isMoney || choice.amount !== undefined,
    most,
    amountInput,
    amountText,
    amountFault,
    amountError: amountFault ?? (wasMissed && lacksAmount ? t.amount.needed : undefined),
    setAmount: (amount: number | undefined) => edit({ amount }),
    typeAmount(text: string) {
      const amount = parseMoney(text, language);
      edit({ amount: (amount.ok && amount.value) || undefined }, text);
    },
    setQuantity: (quantity: number) =>
      edit({ quantity, amount: gift && choice.amount && valueOf(gift, quantity) }),
    /** Whether the choice is whole. If not, it points to the amount. */
    insist() {
      setWasMissed(lacksAmount);
      if (lacksAmount) amountInput.current?.focus();
      return !lacksAmount;
    },
  };
}

export type ChoiceForm = ReturnType<typeof useChoice>;
