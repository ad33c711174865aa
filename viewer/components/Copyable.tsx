import { useEffect, useRef, useState } from 'preact/hooks';
import { useTexts } from '../texts';
import { Icon } from './Icon';

const CONFIRMATION_MS = 10_000;

type Props = {
  text: string;
  label: string;
  /** What to do next, shown after copying. */
  next?: string;
  prominent?: boolean;
  /** Shows the text only if copying is refused. */
  hideText?: boolean;
};

/** A copy button above its text, which stays selectable when the browser refuses to copy. */
export function Copyable({ text, label, next, prominent, hideText }: Props) {
  const { t } = useTexts();
  const box = useRef<HTMLParagraphElement>(null);
  const [attempt, setAttempt] = useState<{ text: string; copied: boolean }>();
  // "Copied" must never vouch for a code that has changed since.
  const copied = attempt?.text === text && attempt.copied;
  const refused = attempt?.text === text && !attempt.copied;

  useEffect(() => {
    if (!refused || !box.current) return;
    getSelection()?.selectAllChildren(box.current);
    // The browsers inside chat apps often refuse the Clipboard API, yet allow this older way.
    if (document.execCommand('copy')) setAttempt({ text, copied: true });
  }, [attempt, refused, text]);

  // The clipboard may hold something else by then: another code on this very page, for one.
  useEffect(() => {
    const timer = copied ? setTimeout(() => setAttempt(undefined), CONFIRMATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [attempt, copied]);

  async function copy() {
    try {
      await navigator.clipboard.writeText(text);
      setAttempt({ text, copied: true });
    } catch {
      setAttempt({ text, copied: false });
    }
  }

  return (
    <div className="copyable">
      <button type="button" className={prominent ? 'button solid' : 'button'} onClick={copy}>
        <Icon name={copied ? 'check' : 'copy'} />
        {label}
      </button>
      <p role="status" className={refused ? 'error' : 'success'}>
        {copied && `${t.copied}! ${next ?? ''}`}
        {refused && t.copyRefused}
      </p>
      {(refused || !hideText) && (
        <p ref={box} className="selectable" translate={false}>
          {text}
        </p>
      )}
    </div>
  );
}
