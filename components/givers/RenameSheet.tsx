import * as z from '@/types/zod';
import type { Giver } from '@/domain/givers/byPerson';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { renameGiver } from '@/store/commands/givers';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';

/** Renames a person in all that they give on a list. */
export function RenameSheet({ giver, onClose }: { giver: Giver; onClose(): void }) {
  const { run } = useCommand();
  const rules = useFieldRules();
  const { t } = useTexts();
  const form = useSchemaForm(z.object({ name: rules.required(rules.label) }), { name: giver.name });
  const save = form.handleSubmit(({ name }) => {
    const rename = renameGiver(
      giver.entries.map(({ id }) => id),
      name,
    );
    if (name === giver.name || run(rename, { undoable: t('givers.rename.done') })) onClose();
  });
  return (
    <Sheet title={t('givers.rename.title', { name: giver.name })} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('givers.entry.name')}
        hint={t('givers.rename.hint')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => save()}
      />
      <PillButton label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
