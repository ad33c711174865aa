import { where } from '@/domain/records/tables';
import { changesBetween, type ListChanges } from '@/domain/saved/changes';
import { changesPixKey, judgeUpdate } from '@/domain/saved/judgeUpdate';
import { mergeUpdate } from '@/domain/saved/mergeUpdate';
import { newId } from '@/services/ids';
import type { SavedList } from '@/types/savedList';
import type { SharedList } from '@/types/sharedList';
import type { Command } from '..';
import { commit, type Refusal } from './commit';

export type ImportNews =
  { kind: 'added' | 'fuller' | 'same' | 'older' } | { kind: 'newer'; changes: ListChanges };

export type Imported =
  | { ok: true; savedListId: string; news: ImportNews }
  | { ok: false; reason: 'pixChanged'; saved: SharedList }
  | { ok: false; reason: 'own'; listId: string }
  | Refusal;

/** Saves a friend's list, or updates its saved copy. */
export const importList =
  (incoming: SharedList, { trustPixKey = false } = {}): Command<Imported> =>
  (dispatch, getState) => {
    const { lists, savedLists } = getState().records;
    const [own] = where(lists, 'shareId', incoming.shareId);
    if (own) return { ok: false, reason: 'own', listId: own.id };
    const now = new Date().toISOString();

    function store(record: Omit<SavedList, 'importedAt'>, news: ImportNews): Imported {
      const outcome = dispatch(
        commit({ savedLists: { [record.id]: { ...record, importedAt: now } } }),
      );
      return outcome.ok ? { ok: true, savedListId: record.id, news } : outcome;
    }

    const saved = Object.values(savedLists).find(
      ({ payload }) => payload.shareId === incoming.shareId,
    );
    if (!saved) return store({ id: newId(), payload: incoming, createdAt: now }, { kind: 'added' });
    const kind = judgeUpdate(saved.payload, incoming);
    if (kind === 'same' || kind === 'older')
      return { ok: true, savedListId: saved.id, news: { kind } };
    if (!trustPixKey && changesPixKey(saved.payload, incoming)) {
      return { ok: false, reason: 'pixChanged', saved: saved.payload };
    }
    const { payload, keepsEarlier } = mergeUpdate(saved.payload, incoming);
    const keptFrom = keepsEarlier ? (saved.keptFrom ?? saved.payload.asOf) : undefined;
    return store(
      { ...saved, payload, keptFrom },
      kind === 'newer' ? { kind, changes: changesBetween(saved.payload, payload) } : { kind },
    );
  };
