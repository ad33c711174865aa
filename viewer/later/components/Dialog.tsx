import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { CLOSE } from '../../icons';
import { Icon } from '../../shell';
import { useTexts } from '../texts';

const DOUBLE_TAP_MS = 400;
const TITLE_ID = 'sheet-title';

/** Closes the open sheet, as Escape does. */
export const closeSheet = () => document.querySelector('dialog')?.close();

/** A sheet on a phone, a dialog on a desktop. The browser handles focus and Escape. */
export function Dialog({ onClose, children }: { onClose(): void; children: ComponentChildren }) {
  const dialog = useRef<HTMLDialogElement>(null);
  const openedAtRef = useRef(0);
  const pressedBackdropRef = useRef(false);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    element?.querySelector('h2')?.focus();
    openedAtRef.current = performance.now();
    // Which hands the focus back, also when Back took the sheet away.
    return () => element?.close();
  }, []);

  // Neither a drag out of a field nor the second half of a double tap may close the sheet.
  function notePress({ currentTarget, clientX, clientY, timeStamp, target }: PointerEvent) {
    const { top, right, bottom, left } = (currentTarget as HTMLElement).getBoundingClientRect();
    const isOutside = clientY < top || clientY > bottom || clientX < left || clientX > right;
    pressedBackdropRef.current =
      target === currentTarget && isOutside && timeStamp - openedAtRef.current > DOUBLE_TAP_MS;
  }

  return (
    <dialog
      ref={dialog}
      aria-labelledby={TITLE_ID}
      // Its own removal closes it too, by which time another link may have opened another sheet.
      onClose={({ currentTarget }) => currentTarget.isConnected && onClose()}
      onPointerDown={notePress}
      onClick={() => pressedBackdropRef.current && closeSheet()}
    >
      {children}
    </dialog>
  );
}

/** A sheet's contents. Its title takes the focus, so that a reader hears when it changes. */
export function SheetBody({ title, children }: { title: string; children: ComponentChildren }) {
  const { t } = useTexts();
  const heading = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => heading.current?.focus(), [title]);
  return (
    <div className="sheet">
      <div className="headline">
        <h2 ref={heading} id={TITLE_ID} tabIndex={-1}>
          {title}
        </h2>
        <button className="chip round" aria-label={t.close} onClick={closeSheet}>
          <Icon path={CLOSE} />
        </button>
      </div>
      {children}
    </div>
  );
}

export function BackToList({ prominent }: { prominent?: boolean }) {
  const { t } = useTexts();
  return (
    <button type="button" className={prominent ? 'button solid' : 'button'} onClick={closeSheet}>
      {t.backToList}
    </button>
  );
}
