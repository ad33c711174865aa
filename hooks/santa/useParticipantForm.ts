import * as z from '@/types/zod';
import { isNameTaken, isParticipantPin } from '@/domain/santa/group';
import { useAppStore } from '@/store/hooks';
import { participantsOf } from '@/store/selectors/santa';
import { fail, ok } from '@/types/result';
import { typedAs, useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

/** Someone who is already in the group may leave the PIN blank to keep it. */
export function useParticipantForm(santaId: string, id: string, storedName: string | undefined) {
  const store = useAppStore();
  const rules = useFieldRules();
  const { t } = useTexts();

  const schema = z
    .object({
      name: rules.required((typed) =>
        isNameTaken(participantsOf(store.getState(), santaId), id, typed)
          ? fail(t('santa.person.nameTaken'))
          : rules.label(typed),
      ),
      pin: typedAs<string | undefined>((typed) => {
        if (isParticipantPin(typed)) return ok(typed);
        return storedName && !typed ? ok(undefined) : fail(t('santa.person.pinLength'));
      }),
      pinAgain: z.string(),
    })
    .check(({ value, issues }) => {
      const hasPinError = issues.some(({ path }) => path?.[0] === 'pin');
      if (hasPinError || (value.pin ?? '') === value.pinAgain) return;
      issues.push({
        code: 'custom',
        path: ['pinAgain'],
        input: value.pinAgain,
        message: t('santa.person.pinsDiffer'),
      });
    });

  return useSchemaForm(schema, { name: storedName ?? '', pin: '', pinAgain: '' });
}
