import { useLayoutEffect } from 'preact/hooks';
import { ownerOf } from '../../../domain/guest/message';
import { noteLink, trustKey } from '../../../domain/guest/seen';
import { atGift } from '../../../domain/share/giftAddress';
import type { SharedList } from '../../../types/sharedList';
import { ALERT, CLOCK } from '../../icons';
import { Icon } from '../../shell';
import { update } from '../stored';
import { useTexts } from '../texts';
import { useSeen } from '../useSeen';

type Props = { list: SharedList };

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

/** Also shown in a gift's sheet, where an old link could offer what is already taken. */
export function OlderNotice({ list, giftNumber }: Props & { giftNumber?: number }) {
  const words = useTexts().t.seen;
  const { isOlder, newer } = useSeen(list);
  return isOlder ? (
    <div className="notice screen-only">
      <Icon path={CLOCK} />
      <div>
        <p>
          {words.older} {!newer && words.otherKey}
        </p>
        {newer && (
          <a
            className="button solid"
            href={giftNumber === undefined ? newer : atGift(newer, giftNumber)}
          >
            {words.openNewer}
          </a>
        )}
      </div>
    </div>
  ) : null;
}

/** How this link compares with those of the same list that this browser has opened. */
export function LinkNotices({ list }: Props) {
  const { slot } = useSeen(list);
  useLayoutEffect(() => update(slot, (seen) => noteLink(seen, list, location.hash)), [slot, list]);
  return (
    <>
      <KeyWarning list={list} canDismiss />
      <OlderNotice list={list} />
    </>
  );
}
