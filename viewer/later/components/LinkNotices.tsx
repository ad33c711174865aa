import { useLayoutEffect, useMemo } from 'preact/hooks';
import { ownerOf } from '../../../domain/guest/message';
import { judgeLink, noteLink, trustKey } from '../../../domain/guest/seen';
import type { SharedList } from '../../../types/sharedList';
import { ALERT, CLOCK } from '../../icons';
import { Icon } from '../../shell';
import { seenSlot } from '../slots';
import { update, useStored } from '../stored';
import { useTexts } from '../texts';

type Props = { list: SharedList };

function useSeen(list: SharedList) {
  const slot = useMemo(() => seenSlot(list.shareId), [list]);
  return { slot, ...judgeLink(useStored(slot), list) };
}

/** Also shown beside each Pix code, which a sheet or a long list may have put far from the top. */
export function KeyWarning({ list, canDismiss }: Props & { canDismiss?: boolean }) {
  const words = useTexts().t.seen;
  const { slot, keyDiffers } = useSeen(list);
  return keyDiffers ? (
    <div className="notice danger">
      <Icon path={ALERT} />
      <div>
        <p>{words.keyDiffers(ownerOf(list))}</p>
        {canDismiss && (
          <button className="plain" onClick={() => update(slot, (seen) => trustKey(seen, list))}>
            {words.trust}
          </button>
        )}
      </div>
    </div>
  ) : null;
}

/** How this link compares with those of the same list that this browser has opened. */
export function LinkNotices({ list }: Props) {
  const words = useTexts().t.seen;
  const { slot, isOlder, newer } = useSeen(list);
  useLayoutEffect(() => update(slot, (seen) => noteLink(seen, list, location.hash)), [slot, list]);
  return (
    <>
      <KeyWarning list={list} canDismiss />
      {isOlder && (
        <div className="notice screen-only">
          <Icon path={CLOCK} />
          <div>
            <p>
              {words.older} {!newer && words.otherKey}
            </p>
            {newer && (
              <a className="button solid" href={newer}>
                {words.openNewer}
              </a>
            )}
          </div>
        </div>
      )}
    </>
  );
}
