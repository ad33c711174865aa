import type { PixAccount } from '../../types/wishList';
import { useTexts } from '../texts';
import { AmountField, useAmount } from './AmountField';
import { Icon } from './Icon';
import { PixCode } from './PixCode';

const PANEL_ID = 'pix';
const ROUND_AMOUNTS = [5000, 10000, 20000].map((centavos) => ({ centavos }));

/** A link to `#pix` would replace the list in the address, so this is a button. */
export function PixShortcut() {
  const { t } = useTexts();
  function jump() {
    const panel = document.getElementById(PANEL_ID);
    panel?.focus({ preventScroll: true });
    panel?.scrollIntoView();
  }
  return (
    <button className="button shortcut" onClick={jump}>
      <Icon name="pix" />
      {t.pix.title}
    </button>
  );
}

/** The list's own Pix code. On a Premium list it has a backdrop, and takes any amount. */
export function PixPanel({ account, premium }: { account: PixAccount; premium: boolean }) {
  const { t, money } = useTexts();
  const amount = useAmount();
  const { parsed } = amount;
  return (
    <section
      id={PANEL_ID}
      tabIndex={-1}
      aria-label={t.pix.title}
      className={premium ? 'pix backdrop' : 'pix card'}
    >
      <h2>
        <Icon name="pix" />
        {t.pix.title}
      </h2>
      {premium && <p>{t.pix.premiumIntro}</p>}
      <div className={premium ? 'card' : undefined}>
        {premium && <AmountField amount={amount} offers={ROUND_AMOUNTS} />}
        {parsed.ok && Boolean(parsed.value) && (
          <b className="print-only">{money(parsed.value ?? 0)}</b>
        )}
        {parsed.ok && <PixCode account={account} amount={parsed.value} />}
      </div>
    </section>
  );
}
