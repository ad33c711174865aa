import { useState } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { PasteLinkSheet } from '../sheets/PasteLinkSheet';
import { PillButton } from '../ui/PillButton';

export function PasteRepliesButton() {
  const title = useTexts().t('givers.paste');
  const [isPasting, setIsPasting] = useState(false);
  return (
    <>
      <PillButton
        grow
        small
        look="soft"
        icon="clipboard-outline"
        label={title}
        onPress={() => setIsPasting(true)}
      />
      {isPasting && <PasteLinkSheet forReplies title={title} onClose={() => setIsPasting(false)} />}
    </>
  );
}
