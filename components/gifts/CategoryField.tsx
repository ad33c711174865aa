import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { categoriesOf } from '@/domain/lists/categories';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useTexts } from '@/hooks/useTexts';
import { useAppStore } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';
import { TextField } from '../form/fields';
import { Chips } from '../ui/Chips';
import { Column } from '../ui/Flex';

/** A category is typed once, and picked from then on. */
export function CategoryField({ form, listId }: { form: GiftForm; listId: string }) {
  const { t } = useTexts();
  const store = useAppStore();
  const used = useMemo(() => categoriesOf(giftsOf(store.getState(), listId)), [store, listId]);
  const typed = useWatch({ control: form.control, name: 'category' });
  return (
    <Column gap="tight">
      <TextField control={form.control} name="category" label={t('gifts.category')} />
      {used.length > 0 && (
        <Chips
          scroll
          label={t('gifts.usedCategories')}
          choices={used.map((value) => ({ value, label: value }))}
          value={typed}
          onChange={(value) => form.setValue('category', value, { shouldDirty: true })}
        />
      )}
    </Column>
  );
}
