import { useId, useState } from 'preact/hooks';
import { MINUS, PLUS } from '../../icons';
import { Icon } from '../../shell';
import { useTexts } from '../texts';

type Props = { label: string; value: number; most: number; onChange(value: number): void };

/** A count from 1 to `most`, to tap or to type. */
export function Stepper({ label, value, most, onChange }: Props) {
  const words = useTexts().t.choose;
  const id = useId();
  // The box may be empty on the way to another number. A new object draws it again, as it must be.
  const [box, setBox] = useState({ isBlank: false });

  function set(count: number) {
    setBox({ isBlank: count === 0 });
    onChange(Math.max(1, Math.min(count, most)));
  }

  const step = (by: number, name: string, icon: string) => {
    const isAtEnd = value + by < 1 || value + by > most;
    return (
      <button
        type="button"
        className="chip round"
        aria-label={name}
        aria-disabled={isAtEnd}
        onClick={() => isAtEnd || set(value + by)}
      >
        <Icon path={icon} />
      </button>
    );
  };
  return (
    <div className="stepper">
      <label htmlFor={id}>{label}</label>
      <div>
        {step(-1, words.fewer, MINUS)}
        <input
          id={id}
          inputMode="numeric"
          autoComplete="off"
          value={box.isBlank ? '' : String(value)}
          onFocus={(event) => event.currentTarget.select()}
          onInput={(event) => set(Number(/\d+/.exec(event.currentTarget.value) ?? 0))}
          onBlur={() => setBox({ isBlank: false })}
        />
        {step(1, words.more, PLUS)}
      </div>
    </div>
  );
}
