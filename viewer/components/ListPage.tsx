import { useState } from 'preact/hooks';
import { buildPixCode } from '../../domain/pix';
import type { SharedGift, SharedList } from '../../types/sharedList';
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

export function ListPage({ list }: { list: SharedList }) {
  const { t, date } = useTexts();
  const [chosen, setChosen] = useState<SharedGift>();
  const [guest, setGuest] = useState('');
  useTitle(list.name);
  // Anyone can make a link, so details that give no valid code count as no key at all.
  const holder = list.pix && buildPixCode(list.pix).ok ? list.pix : undefined;

  return (
    <>
      <Hero list={list}>{holder && <PixShortcut />}</Hero>
      <main className="page columns">
        <div className="stack">
          <p className="hint">{t.asOf(date(list.asOf))}</p>
          <OmittedNotice omitted={list.omitted} />
          <GiftBrowser gifts={list.gifts} onChoose={setChosen} />
        </div>
        <div className="stack side">
          {holder && <PixPanel holder={holder} premium={list.premium} />}
          <section className="card stack screen-only">
            <h2>{t.app.keep}</h2>
            <OpenInApp />
          </section>
          <button className="plain screen-only" onClick={() => print()}>
            {t.print}
          </button>
        </div>
      </main>
      {chosen && (
        <GiftSheet
          list={list}
          gift={chosen}
          holder={holder}
          guest={{ name: guest, setName: setGuest }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
