import { useEffect, useEffectEvent, useState } from 'react';
import { LIMITS } from '@/domain/limits';
import { formatPixKey } from '@/domain/pix';
import { useCommand } from '@/hooks/useCommand';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { importList, type Imported } from '@/store/commands/saved';
import { useAppDispatch } from '@/store/hooks';
import type { SharedList } from '@/types/sharedList';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

function KeyCard({ label, pix }: { label: string; pix: SharedList['pix'] }) {
  const { t } = useTexts();
  return (
    <Card>
      <Txt kind="label" tone="inkSoft">
        {label}
      </Txt>
      <Txt kind="strong">
        {pix ? `${formatPixKey(pix.key)}\n${pix.name}` : t('saved.pixChange.none')}
      </Txt>
    </Card>
  );
}

/** Imports at once and moves on. It shows only when something stands in the way. */
export function ListImport({ list }: { list: SharedList }) {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const leave = useLeave();
  const { explain } = useCommand();
  const { t } = useTexts();
  const [obstacle, setObstacle] = useState<Exclude<Imported, { ok: true }>>();

  function attempt(trustPixKey = false) {
    if (!stack.isFocused()) return;
    const result = dispatch(importList(list, { trustPixKey }));
    if (result.ok)
      return stack.replace('SavedList', { savedListId: result.savedListId, news: result.news });
    setObstacle(result);
    if (result.reason !== 'pixChanged') explain(result);
  }
  const start = useEffectEvent(attempt);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- importing is this screen's effect
  useEffect(() => start(), []);

  if (!obstacle) return null;
  if (obstacle.reason !== 'pixChanged') {
    return (
      <EmptyCard
        icon="bookmark-outline"
        title={t('saved.notSaved', { name: list.name })}
        body={'limit' in obstacle ? t('saved.full', { max: LIMITS.savedLists.free }) : undefined}
        action={{ label: t('common.retry'), onPress: () => attempt() }}
      />
    );
  }
  return (
    <>
      <Txt kind="headline">{t('saved.pixChange.title', { name: obstacle.saved.name })}</Txt>
      <Notice kind="warning" text={t('saved.pixChange.warning')} />
      <KeyCard label={t('saved.pixChange.old')} pix={obstacle.saved.pix} />
      <KeyCard label={t('saved.pixChange.new')} pix={list.pix} />
      <PillButton label={t('saved.pixChange.keep')} onPress={leave} />
      <PillButton look="soft" label={t('saved.pixChange.accept')} onPress={() => attempt(true)} />
    </>
  );
}
