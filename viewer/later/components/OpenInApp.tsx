import { toAppLink } from '../../../domain/share/readLink';
import { useTexts } from '../texts';
import { Copyable } from './Copyable';

export function OpenInApp({ prominent }: { prominent?: boolean }) {
  const { t } = useTexts();
  return (
    <div className="stack">
      <a className={prominent ? 'button solid' : 'button'} href={toAppLink(location.href)}>
        {t.app.open}
      </a>
      <Copyable text={location.href} label={t.app.copy} />
      <p className="hint">{t.app.paste}</p>
    </div>
  );
}
