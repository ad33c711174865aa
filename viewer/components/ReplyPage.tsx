import type { Reply } from '../../domain/share';
import { useTexts } from '../texts';
import { useTitle } from '../useTitle';
import { Icon } from './Icon';
import { OpenInApp } from './OpenInApp';

export function ReplyPage({ reply }: { reply: Reply }) {
  const { t, money } = useTexts();
  useTitle(t.reply.title);
  return (
    <main className="message">
      <span className="emblem">
        <Icon name="gift" />
      </span>
      <h1>{t.reply.title}</h1>
      <p className="quote">
        <b>{reply.guest}</b> {reply.amount ? t.reply.pledging(money(reply.amount)) : t.reply.giving}{' '}
        <b>{reply.giftName}</b>
      </p>
      <p>{t.reply.explain}</p>
      <OpenInApp prominent />
      {reply.amount && <p className="hint">{t.reply.noProof}</p>}
    </main>
  );
}
