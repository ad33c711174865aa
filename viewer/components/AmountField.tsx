import { useState } from 'preact/hooks';
import { formatAmount, parseMoney } from '../../domain/money';
import { useTexts } from '../texts';
import { Field } from './Field';

/** An amount being typed. `parsed` holds centavos, null for a blank field, or why it is wrong. */
export function useAmount(initial?: number) {
  const { language } = useTexts();
  const [text, setText] = useState(initial ? formatAmount(initial, language) : '');
  const choose = (centavos: number) => setText(formatAmount(centavos, language));
  return { text, setText, choose, parsed: parseMoney(text, language) };
}

type Props = {
  amount: ReturnType<typeof useAmount>;
  offers: { centavos: number; label?: string }[];
};

export function AmountField({ amount: { text, setText, choose, parsed }, offers }: Props) {
  const { t, money } = useTexts();
  return (
    <div className="stack screen-only">
      <Field
        label={t.amount.label}
        prefix="R$"
        inputMode="decimal"
        autocomplete="off"
        maxLength={24}
        placeholder={t.amount.any}
        value={text}
        onChange={setText}
        error={parsed.ok ? undefined : t.amount.refusals[parsed.reason]}
      />
      <div className="chips">
        {offers.map(({ centavos, label }) => (
          <button
            key={centavos}
            className="chip"
            aria-pressed={parsed.ok && parsed.value === centavos}
            onClick={() => choose(centavos)}
          >
            {label ? `${label}: ${money(centavos)}` : money(centavos).slice(0, -3)}
          </button>
        ))}
      </div>
    </div>
  );
}
