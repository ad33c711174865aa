import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { SharedList } from '../../types/sharedList';
import { ALERT, PIX } from '../icons';
import type { Later } from '../loadLater';
import { usePageTexts } from '../texts';
import { useSheet } from '../useSheet';
import { useTitle } from '../useTitle';
import { GiftBrowser } from './GiftBrowser';
import { Hero } from './Hero';
import { Icon } from './Icon';

function OmittedNotice({ omitted }: Pick<SharedList, 'omitted'>) {
  const words = usePageTexts().t.omitted;
  const missing = [
    omitted.gifts > 0 && words.gifts(omitted.gifts),
    omitted.links && words.links,
    omitted.notes && words.notes,
  ].filter(Boolean);
  return missing.length === 0 ? null : (
    <p className="notice">
      <Icon path={ALERT} />
      {words.intro} {missing.join(', ')}.
    </p>
  );
}

type Props = {
  list: SharedList;
  later: Later | undefined;
  /** Shown after a tap that needs `later`. */
  waiting: ComponentChildren;
};

export function ListPage({ list, later, waiting }: Props) {
  const { t } = usePageTexts();
  const sheets = useSheet();
  const [own, setOwn] = useState<number[]>([]);
  // A link to `#pix` would replace the list in the address, so a button asks for the jump.
  const [pixJumps, setPixJumps] = useState(0);
  useEffect(() => {
    if (pixJumps) later?.jumpToPix();
  }, [pixJumps, later]);
  useTitle(list.name);

  return (
    <>
      <Hero list={list}>
        {(later ? later.payableAccount(list) : list.pix) && (
          <button className="button shortcut" onClick={() => setPixJumps(pixJumps + 1)}>
            <Icon path={PIX} />
            {t.byPix}
          </button>
        )}
      </Hero>
      <main className="page columns">
        <div className="stack">
          {later && <later.Giving list={list} sheets={sheets} own={own} onOwn={setOwn} />}
          <OmittedNotice omitted={list.omitted} />
          <GiftBrowser list={list} own={own} onChoose={sheets.show} />
        </div>
        {later ? (
          <later.Sidebar list={list} sheets={sheets} />
        ) : (
          (sheets.sheet || pixJumps > 0) && waiting
        )}
      </main>
    </>
  );
}
