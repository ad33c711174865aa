import * as z from '@/types/zod';
import {
  formatPixKey,
  namesTwoPeople,
  parsePixCode,
  parsePixKey,
  toBankCity,
  toBankName,
  unconfirmedPhoneIn,
} from '@/domain/pix';
import { OCCASIONS } from '@/types/fields';
import { fail, ok } from '@/types/result';
import type { WishList } from '@/types/wishList';
import { useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

const AS_IN_A_CODE = { pixName: toBankName, pixCity: toBankCity };

export function useListForm(list: WishList | undefined) {
  const rules = useFieldRules();
  const { t } = useTexts();

  function pixKey(typed: string) {
    if (unconfirmedPhoneIn(typed)) return fail(t('payments.keyErrors.unconfirmedPhone'));
    const key = parsePixKey(typed);
    if (key.ok) return ok(key.value.key);
    const code = parsePixCode(typed);
    if (code.ok) return ok(code.value.key);
    if (code.reason === 'notAPixCode') return fail(t(`payments.keyErrors.${key.reason}`));
    return fail(t(`payments.codeErrors.${code.reason}`));
  }

  const schema = z
    .object({
      name: rules.required(rules.name),
      occasion: z.enum(OCCASIONS),
      eventDate: rules.optional(rules.date),
      description: rules.optional(rules.notes),
      pixKey: rules.optional(pixKey),
      pixName: rules.optional(rules.label),
      pixCity: rules.optional(rules.label),
    })
    .check(({ value, issues }) => {
      // A field that failed its own rule holds no text here.
      const textOf = (field: keyof typeof value) =>
        typeof value[field] === 'string' ? value[field] : '';
      const refuse = (field: string, message: string) =>
        issues.push({ code: 'custom', path: [field], input: value, message, continue: true });
      if (!value.pixKey) return;
      for (const field of ['pixName', 'pixCity'] as const) {
        if (!AS_IN_A_CODE[field](textOf(field))) refuse(field, t(`payments.form.${field}Required`));
      }
      if (namesTwoPeople({ key: textOf('pixKey'), name: textOf('pixName') })) {
        refuse('pixName', t('payments.form.twoPeople'));
      }
    });

  return useSchemaForm(schema, {
    name: list?.name ?? '',
    occasion: list?.occasion ?? 'birthday',
    eventDate: list?.eventDate ?? '',
    description: list?.description ?? '',
    // The mask keeps a stored key from being taken for another kind.
    pixKey: formatPixKey(list?.pixKey ?? ''),
    pixName: list?.pixName ?? '',
    pixCity: list?.pixCity ?? '',
  });
}

export type ListForm = ReturnType<typeof useListForm>;
