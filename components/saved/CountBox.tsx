import { useState } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../form/TextBox';
import { RoundButton } from '../ui/RoundButton';

type Props = {
  label: string;
  hint?: string;
  count: number;
  most: number;
  onChange(count: number): void;
};

/** A count from 1 to `most`, stepped or typed. */
export function CountBox({ label, hint, count, most, onChange }: Props) {
  const { choose: words } = useTexts().guest;
  const [isBlank, setIsBlank] = useState(false);

  function set(wanted: number, leavesBlank = false) {
    setIsBlank(leavesBlank);
    onChange(Math.max(1, Math.min(wanted, most)));
  }

  function type(text: string) {
    const typed = Number(text.replace(/\D/g, ''));
    set(typed, typed === 0);
  }

  return (
    <TextBox
      label={label}
      hint={hint}
      inputMode="numeric"
      selectTextOnFocus
      placeholder="1"
      value={isBlank ? '' : String(count)}
      onChangeText={type}
      trailing={
        <>
          <RoundButton
            icon="remove"
            tone={count > 1 ? 'brand' : 'outline'}
            label={words.fewer}
            onPress={() => set(count - 1)}
          />
          <RoundButton
            icon="add"
            tone={count < most ? 'brand' : 'outline'}
            label={words.more}
            onPress={() => set(count + 1)}
          />
        </>
      }
    />
  );
}
