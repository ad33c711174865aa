import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { PillButton } from '../ui/PillButton';

export function ReadStatementButton({ listId }: { listId: string }) {
  const stack = useStack();
  const { t } = useTexts();
  return (
    <PillButton
      look="soft"
      icon="document-text-outline"
      label={t('statement.open')}
      onPress={() => stack.navigate('Statement', { listId })}
    />
  );
}
