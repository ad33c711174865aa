import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { importList, type Imported } from '@/store/commands/saved';
import { useAppDispatch } from '@/store/hooks';
import type { SharedList } from '@/types/sharedList';
import { EmptyCard } from '../ui/EmptyCard';
import { MakeRoom } from './MakeRoom';
import { PixKeyChange } from './PixKeyChange';

/** `giftNumber` is the gift at which the link opens. */
type Props = { list: SharedList; giftNumber?: number | undefined };

/** Imports at once and moves on. It shows only when something stands in the way. */
export function ListImport({ list, giftNumber }: Props) {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const leave = useLeave();
  const { explain } = useCommand();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const [obstacle, setObstacle] = useState<Exclude<Imported, { ok: true }>>();
  const isKeyTrusted = useRef(false);

  function attempt() {
    if (!stack.isFocused()) return;
    const result = dispatch(importList(list, { trustPixKey: isKeyTrusted.current }));
    if (result.ok) {
      const { savedListId, news } = result;
      stack.replace('SavedList', { savedListId, news, giftNumber });
    } else if (result.reason === 'own') {
      notify(t('saved.own'));
      stack.replace('ListDetail', { listId: result.listId });
    } else {
      setObstacle(result);
    }
    return result;
  }
  const offerPremium = () => explain({ ok: false, reason: 'limit', limit: 'savedLists' });

  const start = useEffectEvent(() => {
    const result = attempt();
    if (result?.ok === false && result.reason === 'limit') offerPremium();
  });
  useEffect(() => start(), []);
  // Back from the paywall, there may be room.
  const retry = useEffectEvent(attempt);
  useEffect(() => stack.addListener('focus', () => void retry()), [stack]);

  if (!obstacle) return null;
  if (obstacle.reason === 'pixChanged') {
    const accept = () => {
      isKeyTrusted.current = true;
      attempt();
    };
    return <PixKeyChange saved={obstacle.saved} incoming={list} onAccept={accept} />;
  }
  if ('limit' in obstacle) {
    const isUpdate = obstacle.reason === 'readOnly';
    return (
      <MakeRoom list={list} isUpdate={isUpdate} onGetPremium={offerPremium} onDeleted={attempt} />
    );
  }
  return (
    <EmptyCard
      icon="bookmark-outline"
      title={t('saved.notSaved', { name: list.name })}
      body={t('common.refused.invalid')}
      action={{ label: t('common.close'), onPress: leave }}
    />
  );
}
