import { useRef, useState } from 'preact/hooks';
import { MAX_LENGTH } from '../../../types/fields';
import { useTexts } from '../texts';
import type { Guest } from '../useGuest';
import { Field } from './Field';

/** The guest's name, asked for once. `insist` says whether it is there, and points to it if not. */
export function useNameField({ name, setName, isNamed }: Guest) {
  const { t } = useTexts();
  const input = useRef<HTMLInputElement>(null);
  const [wasMissed, setWasMissed] = useState(false);
  return {
    field: (
      <Field
        inputRef={input}
        label={t.tell.name}
        autocomplete="name"
        autocapitalize="words"
        maxLength={MAX_LENGTH.label}
        value={name}
        onChange={setName}
        error={wasMissed && !isNamed ? t.tell.nameNeeded : undefined}
      />
    ),
    insist() {
      setWasMissed(!isNamed);
      if (!isNamed) input.current?.focus();
      return isNamed;
    },
  };
}
