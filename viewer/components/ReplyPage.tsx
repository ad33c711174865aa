import type { Reply } from '../../domain/share';
import { choiceText } from '../../domain/guest/message';
import type { Choices } from '../../domain/share/choices';
import { useTexts } from '../texts';
import { useTitle } from '../useTitle';
import { Icon } from './Icon';
import { OpenInApp } from './OpenInApp';

export const asChoices = ({ guest, giftNumber, giftName, amount }: Reply) => ({
  guest,
  items: [{ gift: { number: giftNumber, name: giftName }, amount }],
});

export function ReplyPage({ guest, items }: Pick<Choices, 'guest' | 'items'>) {
  const { t, money } = useTexts();
  useTitle(t.reply.title);
  return (
    <main className="message">
      <span className="emblem">
        <Icon name="gift" />
      </span>
      <h1>{t.reply.title}</h1>
      <p className="quote">
        <b>{guest}</b>: {items.map((item) => choiceText(item, t.message, money)).join(', ')}
      </p>
      <p>{t.reply.explain}</p>
      <OpenInApp prominent />
      {items.some(({ amount }) => amount) && <p className="hint">{t.reply.noProof}</p>}
    </main>
  );
}
