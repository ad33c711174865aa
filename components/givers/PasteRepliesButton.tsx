import { useState } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { PasteLinkSheet } from '../sheets/PasteLinkSheet';
import { useIsNarrow } from '../ui/insets';
import { PillButton } from '../ui/PillButton';

export function PasteRepliesButton() {
  const title = useTexts().t('givers.paste');
  const isNarrow = useIsNarrow();
  const [isPasting, setIsPasting] = useState(false);
  return (
    <>
      <PillButton
        grow
        small
        look="soft"
        icon={isNarrow ? undefined : 'clipboard-outline'}
        label={title}
        onPress={() => setIsPasting(true)}
      />
      {isPasting && <PasteLinkSheet forReplies title={title} onClose={() => setIsPasting(false)} />}
    </>
  );
}
