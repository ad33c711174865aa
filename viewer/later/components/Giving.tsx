import { useLayoutEffect, useRef } from 'preact/hooks';
import { ownGifts } from '../../../domain/guest/status';
import type { SharedList } from '../../../types/sharedList';
import type { Sheets } from '../../useSheet';
import { useGuest } from '../useGuest';
import { Dialog } from './Dialog';
import { GiftSheet } from './GiftSheet';
import { LinkNotices } from './LinkNotices';
import { Mine } from './Mine';
import { TellSheet } from './TellSheet';

/** Keeps the gifts in view where they are while the block above them, out of view, grows or shrinks. */
function useSteadyScroll() {
  const block = useRef<HTMLDivElement>(null);
  const lastTopRef = useRef<number>(undefined);
  useLayoutEffect(() => {
    const top = (block.current?.nextElementSibling as HTMLElement | undefined)?.offsetTop ?? 0;
    const before = lastTopRef.current ?? top;
    if (before !== top && before < scrollY) scrollBy(0, top - before);
    lastTopRef.current = top;
  });
  return block;
}

type Props = { list: SharedList; sheets: Sheets; own: number[]; onOwn: (own: number[]) => void };

/** Above the gifts: warnings about the link and the guest's own choices. Over them: the open sheet. */
export function Giving({ list, sheets, own, onOwn }: Props) {
  const guest = useGuest(list, sheets);
  const block = useSteadyScroll();
  const numbers = ownGifts(guest.commitments);
  useLayoutEffect(() => {
    if (numbers.join() !== own.join()) onOwn(numbers);
  });

  const { sheet } = sheets;
  const parts = { guest, sheets };
  return (
    <div ref={block} className="giving">
      <LinkNotices list={list} />
      {guest.commitments.length > 0 && <Mine {...parts} />}
      {sheet && (
        <Dialog onClose={sheets.close}>
          {'gift' in sheet ? (
            <GiftSheet key={sheet.gift} number={sheet.gift} {...parts} />
          ) : (
            <TellSheet outcome={sheet.outcome} {...parts} />
          )}
        </Dialog>
      )}
    </div>
  );
}
