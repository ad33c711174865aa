import * as z from '@/types/zod';
import { fail, ok } from '@/types/result';
import { MAX_NOTICE_DAYS, type SpecialDate } from '@/types/specialDate';
import { typedAs, useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

const USUAL_NOTICE_DAYS = 7;

export function useDateForm(date: SpecialDate | undefined) {
  const rules = useFieldRules();
  const { t } = useTexts();
  const schema = z.object({
    title: rules.required(rules.name),
    date: typedAs(rules.date),
    yearly: z.boolean(),
    noticeDays: typedAs((typed) =>
      /^\d+$/.test(typed.trim()) && Number(typed) <= MAX_NOTICE_DAYS
        ? ok(Number(typed))
        : fail(t('dates.noticeRange', { max: MAX_NOTICE_DAYS })),
    ),
    personId: rules.optional(rules.label),
    listId: rules.optional(rules.label),
  });
  return useSchemaForm(schema, {
    title: date?.title ?? '',
    date: date?.date ?? '',
    yearly: date?.yearly ?? true,
    noticeDays: String(date?.noticeDays ?? USUAL_NOTICE_DAYS),
    personId: date?.personId ?? '',
    listId: date?.listId ?? '',
  });
}
