import * as z from '@/types/zod';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';
import { Revealed } from '../ui/Revealed';

type Props = {
  giving: Giving;
  hint?: string | undefined;
  /** Rises whenever telling becomes the next step, which brings the button into view. */
  cues?: number;
  /** Stores the choice on screen first, and returns whether it is complete. */
  storeChoice?(): boolean;
  onTold(told: Told): void;
  /** Offers to keep the choice and the name, and to tell the owner later. */
  onKept?: (() => void) | undefined;
};

/** The guest's name, and the button that sends the owner all that they give. */
export function TellOwner(props: Props) {
  const { giving, hint, cues = 0, storeChoice = () => true, onTold, onKept } = props;
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const { tell: words, choose } = useTexts().guest;
  const knownName = useAppSelector(
    ({ preferences }) => preferences.guestName ?? preferences.ownerName,
  );
  const form = useSchemaForm(z.object({ name: rules.required(rules.label) }), {
    name: knownName ?? '',
  });
  const tell = form.handleSubmit(async ({ name }) => {
    if (storeChoice()) onTold(await giving.tell(name));
  });

  function keep() {
    const name = rules.label(form.getValues('name'));
    if (name.ok && name.value) dispatch(updatePreferences({ guestName: name.value }));
    if (storeChoice()) onKept?.();
  }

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
      <Revealed cues={cues}>
        <PillButton icon="chatbubble-outline" label={words.button(giving.owner)} onPress={tell} />
      </Revealed>
      {onKept && <PillButton look="soft" label={choose.keep} onPress={keep} />}
    </>
  );
}
