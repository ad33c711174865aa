import * as z from 'zod/mini';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

type Props = {
  giving: Giving;
  hint?: string | undefined;
  /** Stores the choice on screen first, and returns whether it is complete. */
  beforeTelling?(): boolean;
  onTold(told: Told): void;
};

/** The guest's name, and the button that sends the owner all that they give. */
export function TellOwner({ giving, hint, beforeTelling, onTold }: Props) {
  const rules = useFieldRules();
  const { tell: words } = useTexts().guest;
  const knownName = useAppSelector(
    ({ preferences }) => preferences.guestName ?? preferences.ownerName,
  );
  const form = useSchemaForm(z.object({ name: rules.required(rules.label) }), {
    name: knownName ?? '',
  });
  const tell = form.handleSubmit(async ({ name }) => {
    if (beforeTelling?.() !== false) onTold(await giving.tell(name));
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={words.name}
        hint={hint ?? words.unsent}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PillButton icon="chatbubble-outline" label={words.button(giving.owner)} onPress={tell} />
    </>
  );
}
