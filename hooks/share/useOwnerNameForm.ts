import * as z from '@/types/zod';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';

/** The name that guests see on shared lists. It may stay blank. */
export function useOwnerNameForm() {
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const saved = useAppSelector((state) => state.preferences.ownerName ?? '');
  const form = useSchemaForm(z.object({ ownerName: rules.optional(rules.label) }), {
    ownerName: saved,
  });

  function save({ ownerName }: { ownerName?: string }) {
    dispatch(updatePreferences({ ownerName, ownerNameAsked: true }));
    return true;
  }

  return { form, save };
}
