import { choiceText } from '../../../domain/guest/message';
import type { Choices } from '../../../domain/share/choices';
import { GIFT } from '../../icons';
import { Icon } from '../../shell';
import { useTitle } from '../../useTitle';
import { useTexts } from '../texts';
import { OpenInApp } from './OpenInApp';

/** What a reply's link shows in a browser, which cannot record it. */
export function ReplyPage({ guest, items }: Pick<Choices, 'guest' | 'items'>) {
  const { t, money } = useTexts();
  const title = t.reply.title(guest);
  useTitle(title);
  return (
    <main className="message">
      <span className="emblem">
        <Icon path={GIFT} />
      </span>
      <h1>{title}</h1>
      <div className="quote">
        <div>
          {items.length > 0 ? <p className="hint">{t.reply.giving}</p> : t.reply.nothing}
          {items.map((item) => (
            <b key={item.gift?.number ?? 'list'}>{choiceText(item, t.message, money)}</b>
          ))}
        </div>
      </div>
      <p>{t.reply.explain}</p>
      <OpenInApp prominent />
      {items.some(({ amount }) => amount) && <p className="hint">{t.reply.noProof}</p>}
    </main>
  );
}
