import { useRef } from 'react';
import * as z from '@/types/zod';
import { fold } from '@/domain/text';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { setCategory } from '@/store/commands/lists';
import type { Gift } from '@/types/gift';
import { TextField } from '../form/fields';
import { Chips } from '../ui/Chips';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';

type Props = {
  gifts: readonly Gift[];
  /** Those already on the list. One tap applies any of them. */
  categories: readonly string[];
  onDone(): void;
  onClose(): void;
};

/** Gives several gifts one category, or none. */
export function CategorySheet({ gifts, categories, onDone, onClose }: Props) {
  const { t } = useTexts();
  const { run } = useCommand();
  const rules = useFieldRules();
  const form = useSchemaForm(z.object({ category: rules.required(rules.label) }), { category: '' });
  // The sheet takes taps while it slides away.
  const isDone = useRef(false);
  const count = gifts.length;

  function apply(category?: string) {
    if (isDone.current) return;
    const ids = gifts.map(({ id }) => id);
    isDone.current = run(setCategory(ids, category), {
      undoable: category
        ? t('lists.category.set', { count, category })
        : t('lists.category.removed'),
    });
    if (isDone.current) onDone();
  }
  const submit = () =>
    form.handleSubmit(({ category }) =>
      apply(categories.find((used) => fold(used) === fold(category)) ?? category),
    )();

  return (
    <Sheet title={t('lists.category.title', { count })} onClose={onClose}>
      {categories.length > 0 && (
        <Chips
          scroll={categories.length > 12}
          label={t('lists.categories')}
          choices={categories.map((value) => ({ value, label: value }))}
          value={undefined}
          onChange={apply}
        />
      )}
      <TextField
        control={form.control}
        name="category"
        label={t('lists.category.new')}
        onSubmitEditing={submit}
      />
      <Row wrap>
        {gifts.some(({ category }) => category) && (
          <PillButton grow look="soft" label={t('lists.category.none')} onPress={() => apply()} />
        )}
        <PillButton grow label={t('common.save')} onPress={submit} />
      </Row>
    </Sheet>
  );
}
