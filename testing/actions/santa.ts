import { randomUUID } from 'node:crypto';
import * as santa from '@/store/commands/santa';

export function santaActions({ any, roll, name, idOrNew, removeOne }) {
  function exclusion() {
    const { id: giverId, santaId } = any('participants');
    const receiver = any('participants');
    const receiverIds = receiver.santaId === santaId ? [receiver.id] : [];
    const rule = { giverId, receiverId: receiver.id, bothWays: !roll(2) };
    if (roll(2)) return santa.addExclusions(santaId, { ...rule, receiverIds });
    return (roll(2) ? santa.setPairRule : santa.removePairRule)(santaId, rule);
  }
  const withSanta = (command) => () => command(any('santas').id);

  return [
    [2, () => santa.saveSanta(idOrNew('santas'), { name: name() })],
    [
      12,
      () => santa.saveParticipant(any('santas').id, randomUUID(), { name: name(), pin: '1234' }),
    ],
    [2, exclusion],
    [1, () => (({ santaId, id }) => santa.removeParticipant(santaId, id))(any('participants'))],
    [1, withSanta(santa.drawSanta)],
    [3, withSanta(santa.discardDraw)],
    [2, () => santa.revealMatch(any('participants').id, roll(2) ? '1234' : '0000')],
    [2, () => removeOne('santas')],
  ];
}
