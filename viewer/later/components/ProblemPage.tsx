import { ALERT, GIFT } from '../../icons';
import { Icon } from '../../shell';
import { useTitle } from '../../useTitle';
import { useTexts } from '../texts';
import type { LaterTexts } from '../texts/en';
import { OpenInApp } from './OpenInApp';

export function ProblemPage({ problem }: { problem: keyof LaterTexts['problems'] }) {
  const [title, advice] = useTexts().t.problems[problem];
  useTitle(title);
  return (
    <main className="message">
      <span className="emblem">
        <Icon path={problem === 'empty' ? GIFT : ALERT} />
      </span>
      <h1>{title}</h1>
      <p>{advice}</p>
      {problem === 'newer' && <OpenInApp />}
    </main>
  );
}
