import { useTexts } from '@/hooks/useTexts';
import { Chips } from '../ui/Chips';

type Props = { categories: string[]; category: string; choose(category: string): void };

export function CategoryFilter({ categories, category, choose }: Props) {
  const { t } = useTexts();
  if (categories.length === 0) return null;
  const choices = [
    { value: '', label: t('lists.allCategories') },
    ...categories.map((value) => ({ value, label: value })),
  ];
  return (
    <Chips
      scroll
      label={t('lists.categories')}
      choices={choices}
      value={category}
      onChange={choose}
    />
  );
}
