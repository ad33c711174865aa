import { useState } from 'preact/hooks';
import { forgetAll, holdsAnything, useStore } from '../stored';
import { useTexts } from '../texts';

/** What the page keeps, and the one control that forgets it all. */
export function Privacy() {
  const { t } = useTexts();
  const words = t.forget;
  const [step, setStep] = useState<'asking' | 'done'>();
  useStore();

  function forget() {
    forgetAll();
    setStep('done');
  }

  return (
    <div className="privacy">
      <p className="hint">{t.privacy}</p>
      {step === 'asking' ? (
        <div className="card stack">
          <p role="alert">{words.warning}</p>
          <button className="button solid" onClick={forget}>
            {words.confirm}
          </button>
          <button className="button" onClick={() => setStep(undefined)}>
            {words.cancel}
          </button>
        </div>
      ) : (
        holdsAnything() && (
          <button className="plain" onClick={() => setStep('asking')}>
            {words.ask}
          </button>
        )
      )}
      <p role="status" className="success">
        {step === 'done' && !holdsAnything() && words.done}
      </p>
    </div>
  );
}
