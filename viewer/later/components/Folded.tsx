import type { ComponentChildren } from 'preact';
import { useRef } from 'preact/hooks';

type Props = { label: string; isOpen?: boolean; children: ComponentChildren };

/** Raw text and codes: there for whoever wants them, and out of the main button's way. */
export function Folded({ label, isOpen, children }: Props) {
  const summary = useRef<HTMLElement>(null);
  // It unfolds behind the buttons that stick to the sheet's bottom.
  const reveal = () => requestAnimationFrame(() => summary.current?.scrollIntoView());
  return (
    <details open={isOpen}>
      <summary ref={summary} className="plain" onClick={reveal}>
        {label}
      </summary>
      {children}
    </details>
  );
}
