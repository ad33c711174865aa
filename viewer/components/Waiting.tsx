import { useEffect, useState } from 'preact/hooks';
import { loadLater, type Later } from '../loadLater';
import { usePageTexts } from '../texts';

/** Stands in for what the guest asked for until the later script arrives, asking for it again if it failed. */
export function Waiting({ onLoad }: { onLoad: (later: Later) => void }) {
  const { t } = usePageTexts();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    void loadLater().then((later) => (later ? onLoad(later) : setHasFailed(true)));
  }, [onLoad]);
  return (
    <p role="status" className="awaited">
      {hasFailed ? t.notLoaded : t.loading}
      {hasFailed && (
        // A reload also cures a page that outlived its script, and keeps the sheet that was asked for.
        <button className="button" onClick={() => location.reload()}>
          {t.retry}
        </button>
      )}
    </p>
  );
}
