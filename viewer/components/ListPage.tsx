import { useEffect, useState } from 'preact/hooks';
import { payableAccount } from '../../domain/guest/payee';
import type { SharedGift, SharedList } from '../../types/sharedList';
import { afterPaint } from '../afterPaint';
import type { PixAccount } from '../../types/wishList';
import { useTexts } from '../texts';
import { useTitle } from '../useTitle';
import { GiftBrowser } from './GiftBrowser';
import { GiftSheet } from './GiftSheet';
import { Hero } from './Hero';
import { Icon } from './Icon';
import { OpenInApp } from './OpenInApp';
import { PixPanel, PixShortcut } from './PixPanel';

function OmittedNotice({ omitted }: Pick<SharedList, 'omitted'>) {
  const words = useTexts().t.omitted;
  const missing = [
    omitted.gifts > 0 && words.gifts(omitted.gifts),
    omitted.links && words.links,
    omitted.notes && words.notes,
  ].filter(Boolean);
  return missing.length === 0 ? null : (
    <p className="notice">
      <Icon name="alert" />
      {words.intro} {missing.join(', ')}.
    </p>
  );
}

/** Beside or below the gifts, and drawn a frame after them. */
function Sidebar({ account, premium }: { account: PixAccount | undefined; premium: boolean }) {
  const { t } = useTexts();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => afterPaint(() => setIsDue(true)), []);
  if (!isDue) return null;
  return (
    <div className="stack">
      {account && <PixPanel account={account} premium={premium} />}
      <section className="card stack screen-only">
        <h2>{t.app.keep}</h2>
        <OpenInApp />
      </section>
      <button className="plain screen-only" onClick={() => print()}>
        {t.print}
      </button>
    </div>
  );
}

export function ListPage({ list }: { list: SharedList }) {
  const { t, date } = useTexts();
  const [chosen, setChosen] = useState<SharedGift>();
  const [guest, setGuest] = useState('');
  useTitle(list.name);
  const account = payableAccount(list);

  return (
    <>
      <Hero list={list}>{account && <PixShortcut />}</Hero>
      <main className="page columns">
        <div className="stack">
          <p className="hint">{t.asOf(date(list.asOf))}</p>
          <OmittedNotice omitted={list.omitted} />
          <GiftBrowser gifts={list.gifts} onChoose={setChosen} />
        </div>
        <Sidebar account={account} premium={list.premium} />
      </main>
      {chosen && (
        <GiftSheet
          list={list}
          gift={chosen}
          account={account}
          guest={{ name: guest, setName: setGuest }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
