import { changesBetween, type ListChanges } from '@/domain/saved/changes';
import { changesPixKey, judgeUpdate } from '@/domain/saved/judgeUpdate';
import { newId } from '@/services/ids';
import type { SharedList } from '@/types/sharedList';
import type { Command } from '..';
import { commit, type Refusal } from './commit';

export type ImportNews =
  { kind: 'added' | 'fuller' | 'same' | 'older' } | { kind: 'newer'; changes: ListChanges };

export type Imported =
  | { ok: true; savedListId: string; news: ImportNews }
  | { ok: false; reason: 'pixChanged'; saved: SharedList }
  | Refusal;

/** Saves a friend's list, or updates its saved copy. */
export const importList =
  (payload: SharedList, { trustPixKey = false } = {}): Command<Imported> =>
  (dispatch, getState) => {
    const saved = Object.values(getState().records.savedLists).find(
      (each) => each.payload.shareId === payload.shareId,
    );
    const now = new Date().toISOString();
    const { id, createdAt } = saved ?? { id: newId(), createdAt: now };

    function store(news: ImportNews): Imported {
      const outcome = dispatch(
        commit({ savedLists: { [id]: { id, payload, createdAt, importedAt: now } } }),
      );
      return outcome.ok ? { ok: true, savedListId: id, news } : outcome;
    }

    if (!saved) return store({ kind: 'added' });
    const kind = judgeUpdate(saved.payload, payload);
    if (kind === 'same' || kind === 'older') return { ok: true, savedListId: id, news: { kind } };
    if (!trustPixKey && changesPixKey(saved.payload, payload)) {
      return { ok: false, reason: 'pixChanged', saved: saved.payload };
    }
    return store(
      kind === 'newer' ? { kind, changes: changesBetween(saved.payload, payload) } : { kind },
    );
  };
