import { useEffect, useRef, useState } from 'preact/hooks';
import { CHECK, COPY } from '../../icons';
import { Icon } from '../../shell';
import { copyText } from '../handOff';
import { useTexts } from '../texts';

const CONFIRMATION_MS = 20_000;

export type CopyOptions = {
  prominent?: boolean;
  disabled?: boolean;
  /** Also called when the text is left for the guest to copy. */
  onCopy?(): void;
};

type Props = CopyOptions & {
  text: string;
  label: string;
  /** What to do next, shown after copying. */
  next?: string;
  /** Otherwise the text shows only if copying is refused. */
  showText?: boolean;
};

/** A copy button. Where the browser refuses to copy, the text is left selected below it. */
export function Copyable({ text, label, next = '', showText, prominent, disabled, onCopy }: Props) {
  const { t } = useTexts();
  const box = useRef<HTMLParagraphElement>(null);
  const [attempt, setAttempt] = useState<{ text: string; copied: boolean }>();
  // "Copied" must never vouch for a code that has changed since.
  const copied = attempt?.text === text && attempt.copied;
  const refused = attempt?.text === text && !attempt.copied;

  useEffect(() => {
    if (refused && box.current) getSelection()?.selectAllChildren(box.current);
    // The clipboard may hold something else by then: another code on this very page, for one.
    const timer = copied ? setTimeout(() => setAttempt(undefined), CONFIRMATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [attempt, copied, refused]);

  async function copy() {
    setAttempt({ text, copied: await copyText(text) });
    onCopy?.();
  }

  return (
    <div className="copyable">
      <button
        type="button"
        className={prominent ? 'button solid' : 'button'}
        disabled={disabled}
        onClick={copy}
      >
        <Icon path={copied ? CHECK : COPY} />
        {label}
      </button>
      <p role="status" className={refused ? 'error' : 'success'}>
        {copied && `${t.copied}! ${next}`}
        {refused && t.copyRefused}
      </p>
      {(refused || showText) && (
        <p ref={box} className="selectable" translate={false}>
          {text}
        </p>
      )}
    </div>
  );
}
