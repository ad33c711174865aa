import { useState } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { PasteLinkSheet } from '../sheets/PasteLinkSheet';
import { PillButton } from '../ui/PillButton';

/** A list's way to its replies. A list that nobody has been sent shows nothing. */
export function GiversEntry({ listId }: { listId: string }) {
  const { t } = useTexts();
  const isShared = useAppSelector(
    ({ records }) => records.lists[listId]?.sharedVersion !== undefined,
  );
  const [isPasting, setIsPasting] = useState(false);
  if (!isShared) return null;
  return (
    <>
      <PillButton
        look="soft"
        icon="chatbubbles-outline"
        label={t('givers.paste')}
        onPress={() => setIsPasting(true)}
      />
      {isPasting && (
        <PasteLinkSheet title={t('givers.paste')} onClose={() => setIsPasting(false)} />
      )}
    </>
  );
}
