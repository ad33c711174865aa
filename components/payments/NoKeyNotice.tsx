import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';

export function NoKeyNotice({ listId }: { listId: string }) {
  const stack = useStack();
  const { t } = useTexts();
  return (
    <Notice
      kind="warning"
      text={t('payments.noKey')}
      action={{
        label: t('payments.addKey'),
        onPress: () => stack.navigate('ListEditor', { listId }),
      }}
    />
  );
}
