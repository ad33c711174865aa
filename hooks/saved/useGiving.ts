import { useMemo } from 'react';
import { choose, dropDraft, giveUp, markTold, type Target } from '@/domain/guest/memory';
import { messageOf, ownerOf } from '@/domain/guest/message';
import { commitmentsIn, memoryOf } from '@/domain/saved/giving';
import type { Choice } from '@/domain/share/choices';
import { shareMessage } from '@/services/shareMessage';
import { viewerUrl } from '@/services/viewerUrl';
import { changeGiving, prepareReply, type GivingRule } from '@/store/commands/savedGiving';
import { useAppDispatch } from '@/store/hooks';
import type { SavedList } from '@/types/savedList';
import { useCommand } from '../useCommand';
import { useHandOff } from '../useHandOff';
import { useTexts } from '../useTexts';

/** What became of a reply, as far as the phone can know. */
export type Told = 'shared' | 'copied' | 'cancelled';

/** The user as a guest of a saved list: what they give, and the ways to change it and to say so. */
export function useGiving(saved: SavedList) {
  const dispatch = useAppDispatch();
  const { run, explain } = useCommand();
  const { send } = useHandOff();
  const { guest, money } = useTexts();
  const commitments = useMemo(() => commitmentsIn(saved), [saved]);
  const apply = (rule: GivingRule) => run(changeGiving(saved.id, rule));

  async function tell(name: string): Promise<Told> {
    const reply = dispatch(prepareReply(saved.id, name));
    if (!reply.ok) {
      explain(reply);
      return 'cancelled';
    }
    const form = { viewerUrl: viewerUrl(), words: guest.message, money };
    if (!(await send(messageOf(reply.choices, reply.commitments, form)))) return 'cancelled';
    apply(markTold);
    return shareMessage ? 'shared' : 'copied';
  }

  return {
    list: saved.payload,
    owner: ownerOf(saved.payload),
    memory: memoryOf(saved),
    commitments,
    choose: (choice: Choice) => apply((memory, list) => choose(memory, list, choice)),
    giveUp: (target: Target) => apply((memory) => giveUp(memory, target)),
    keepDraft: (draft: Choice) => apply((memory) => ({ ...memory, draft })),
    dropDraft: (target: Target) => apply((memory) => dropDraft(memory, target)),
    tell,
  };
}

export type Giving = ReturnType<typeof useGiving>;
