import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { Gift } from '@/types/gift';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';

type Props = { listId: string; unnamed: readonly Gift[]; onShare(way: 'image' | 'link'): void };

/** Comes before sharing gifts that guests would see only as "Item 789…". */
export function UnnamedStep({ listId, unnamed, onShare }: Props) {
  const stack = useStack();
  const { t } = useTexts();
  const isReadOnly = useReadOnly('lists', listId) !== undefined;
  const count = unnamed.length;
  return (
    <>
      <Notice
        kind="warning"
        text={t('share.unnamed.warning', { count, name: unnamed[0]?.name ?? '' })}
      />
      {!isReadOnly && (
        <PillButton
          icon="create-outline"
          label={t('share.unnamed.name', { count })}
          onPress={() => stack.navigate('NameGifts', { listId })}
        />
      )}
      {unnamed.some(({ photoPath }) => photoPath) && (
        <PillButton
          look="soft"
          icon="image-outline"
          label={t('share.unnamed.image')}
          onPress={() => onShare('image')}
        />
      )}
      <PillButton look="plain" label={t('share.unnamed.anyway')} onPress={() => onShare('link')} />
    </>
  );
}
