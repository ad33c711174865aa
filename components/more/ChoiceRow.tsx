import { useState } from 'react';
import { Chips, type Choice } from '../ui/Chips';
import type { IconName } from '../ui/Icon';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';

type Props<T> = {
  icon: IconName;
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: T): void;
};

/** A setting that shows its value, and offers the others in a sheet. */
export function ChoiceRow<T extends string>({ icon, label, choices, value, onChange }: Props<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const detail = choices.find((choice) => choice.value === value)?.label;
  function choose(chosen: T) {
    setIsOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <MenuRow icon={icon} label={label} detail={detail} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Chips label={label} choices={choices} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
