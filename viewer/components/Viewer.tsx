import { useEffect, useLayoutEffect, useMemo, useState } from 'preact/hooks';
import { readLink } from '../../domain/share';
import { FONTS } from '../fonts';
import { LanguageContext, readersLanguage, TEXTS } from '../texts';
import { ListPage } from './ListPage';
import { ProblemPage } from './ProblemPage';
import { ReplyPage } from './ReplyPage';

/** Another link opened in the same tab changes only the fragment, and reloads nothing. */
function useFragment() {
  const [fragment, setFragment] = useState(location.hash);
  useLayoutEffect(() => {
    const follow = () => {
      setFragment(location.hash);
      scrollTo(0, 0);
    };
    addEventListener('hashchange', follow);
    return () => removeEventListener('hashchange', follow);
  }, []);
  return fragment;
}

function addFonts() {
  for (const { family, weight, file } of FONTS) {
    document.fonts.add(new FontFace(family, `url(${file}.woff2)`, { weight, display: 'swap' }));
  }
}

function Page({ fragment }: { fragment: string }) {
  const read = useMemo(() => readLink(fragment), [fragment]);
  if (read.ok) {
    const content = read.value;
    return content.kind === 'list' ? (
      <ListPage list={content.list} />
    ) : (
      <ReplyPage reply={content.reply} />
    );
  }
  if (read.reason !== 'notALink') return <ProblemPage problem={read.reason} />;
  return (
    <ProblemPage problem={!fragment ? 'empty' : fragment.length < 4 ? 'incomplete' : 'damaged'} />
  );
}

export function Viewer() {
  const [language, setLanguage] = useState(readersLanguage);
  const fragment = useFragment();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  // Effects run after the first paint, so the fonts never hold up the gifts.
  useEffect(addFonts, []);

  const other = language === 'en' ? 'pt-BR' : 'en';
  return (
    <LanguageContext.Provider value={language}>
      <Page key={fragment} fragment={fragment} />
      <footer className="screen-only">
        <p className="hint">{TEXTS[language].privacy}</p>
        <button className="plain" lang={other} onClick={() => setLanguage(other)}>
          {TEXTS[other].languageName}
        </button>
      </footer>
    </LanguageContext.Provider>
  );
}
