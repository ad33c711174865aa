import { useTexts } from '../texts';
import type { Texts } from '../texts/en';
import { useTitle } from '../useTitle';
import { Icon } from './Icon';
import { OpenInApp } from './OpenInApp';

export function ProblemPage({ problem }: { problem: keyof Texts['problems'] }) {
  const [title, advice] = useTexts().t.problems[problem];
  useTitle(title);
  return (
    <main className="message">
      <span className="emblem">
        <Icon name={problem === 'empty' ? 'gift' : 'alert'} />
      </span>
      <h1>{title}</h1>
      <p>{advice}</p>
      {problem === 'newer' && <OpenInApp />}
    </main>
  );
}
