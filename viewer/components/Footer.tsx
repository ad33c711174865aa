import type { ComponentChildren } from 'preact';
import { useTexts } from '../texts';

export function Footer({ children }: { children: ComponentChildren }) {
  const { t } = useTexts();
  return (
    <footer className="screen-only">
      <p className="hint">{t.privacy}</p>
      <button className="plain" onClick={() => print()}>
        {t.print}
      </button>
      {children}
    </footer>
  );
}
