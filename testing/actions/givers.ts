import { randomUUID } from 'node:crypto';
import { judgeReply } from '@/domain/payments/judgeReply';
import { encodeReplyLink, readLink } from '@/domain/share';
import { setTaken } from '@/store/commands/givers';
import { recordPledge } from '@/store/commands/payments';

const VIEWER = 'https://listas.example/';

export function giverActions({ any, roll, records, name }) {
  function guestsReply() {
    const { listId, number: giftNumber = 0, name: giftName = '?' } = any('gifts');
    const shareId = records().lists[listId]?.shareId ?? randomUUID();
    const link = encodeReplyLink(
      { shareId, giftNumber, giftName, guest: name(), amount: 500 },
      VIEWER,
    );
    const { reply } = readLink(link).value;
    const { gift, openPledge } = judgeReply(records(), reply).value ?? {};
    return recordPledge(reply, gift?.id ?? randomUUID(), openPledge?.id);
  }

  return [
    [4, () => setTaken(any('gifts').id, !roll(2))],
    [3, guestsReply],
  ];
}
