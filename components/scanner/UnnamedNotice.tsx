import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { unnamedGiftsOf } from '@/store/selectors/scanner';
import { Notice } from '../ui/Notice';

/** Says how many of a list's gifts need a name, and leads to naming them. Nothing if none does. */
export function UnnamedNotice({ listId }: { listId: string }) {
  const stack = useStack();
  const { t } = useTexts();
  const count = useAppSelector((state) => unnamedGiftsOf(state, listId).length);
  const isReadOnly = useReadOnly('lists', listId) !== undefined;
  if (count === 0 || isReadOnly) return null;
  return (
    <Notice
      kind="warning"
      text={t('scanner.unnamed.notice', { count })}
      action={{
        label: t('scanner.unnamed.nameThem', { count }),
        onPress: () => stack.navigate('NameGifts', { listId }),
      }}
    />
  );
}
