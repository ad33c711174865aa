import { judgeReply } from '@/domain/payments/judgeReply';
import type { Reply } from '@/domain/share';
import { useCommand } from '@/hooks/useCommand';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { recordPledge } from '@/store/commands/payments';
import { setTaken } from '@/store/commands/givers';
import { useAppSelector } from '@/store/hooks';
import { EmptyCard } from '../ui/EmptyCard';
import { Hero } from '../ui/Hero';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';

/** Shows a guest's reply to the owner, who decides whether to record it. */
export function ReplyReview({ reply }: { reply: Reply }) {
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const { t, money } = useTexts();
  const verdict = judgeReply(
    useAppSelector((state) => state.records),
    reply,
  );
  const { guest, amount } = reply;
  const says = (gift: string) =>
    amount
      ? t('payments.reply.pledging', { guest, gift, amount: money(amount) })
      : t('payments.reply.giving', { guest, gift });

  if (!verdict.ok) {
    return (
      <EmptyCard
        icon="chatbubble-outline"
        title={says(reply.giftName)}
        body={t(`payments.reply.${verdict.reason}`)}
        action={{ label: t('common.close'), onPress: leave }}
      />
    );
  }
  const { list, gift, openPledge } = verdict.value;

  function record(replacedId?: string) {
    if (!stack.isFocused()) return;
    if (!amount) {
      if (run(setTaken(gift.id, true), { undoable: t('payments.reply.taken') }))
        stack.replace('ListDetail', { listId: list.id });
    } else if (
      run(recordPledge({ ...reply, amount }, gift.id, replacedId), {
        undoable: t('payments.reply.pledged'),
      })
    ) {
      stack.replace('Payments', { listId: list.id, giftId: gift.id });
    }
  }

  return (
    <>
      <Hero inset title={says(gift.name)} subtitle={list.name} />
      {amount && <Notice text={t('payments.reply.noProof')} />}
      {openPledge && (
        <>
          <Notice
            kind="warning"
            text={t('payments.reply.hasPledge', { guest, amount: money(openPledge.amount) })}
          />
          <PillButton label={t('payments.reply.replace')} onPress={() => record(openPledge.id)} />
        </>
      )}
      <PillButton
        look={openPledge ? 'soft' : 'solid'}
        label={t(
          !amount
            ? 'gifts.markTaken'
            : openPledge
              ? 'payments.reply.addAnother'
              : 'payments.reply.record',
        )}
        onPress={() => record()}
      />
      <PillButton look="plain" label={t('common.cancel')} onPress={leave} />
    </>
  );
}
