import { useLayoutEffect, useState } from 'preact/hooks';
import { firstAddress, readAddress } from '../links';
import { LanguageContext, readersLanguage, TEXTS } from '../texts';
import { ListPage } from './ListPage';
import { ProblemPage } from './ProblemPage';
import { asChoices, ReplyPage } from './ReplyPage';

/** Another link opened in the same tab changes only the fragment, and reloads nothing. */
function useAddress() {
  const [address, setAddress] = useState(firstAddress);
  useLayoutEffect(() => {
    const follow = () => {
      setAddress(readAddress());
      scrollTo(0, 0);
    };
    addEventListener('hashchange', follow);
    return () => removeEventListener('hashchange', follow);
  }, []);
  return address;
}

function Page({ fragment, read }: typeof firstAddress) {
  if (read.ok) {
    const content = read.value;
    return content.kind === 'list' ? (
      <ListPage list={content.list} />
    ) : (
      <ReplyPage {...(content.kind === 'choices' ? content.choices : asChoices(content.reply))} />
    );
  }
  if (read.reason !== 'notALink') return <ProblemPage problem={read.reason} />;
  if (!fragment) return <ProblemPage problem="empty" />;
  // Whoever is on this page was sent one of our links, even if too little is left to tell.
  return <ProblemPage problem={'#eN'.startsWith(fragment) ? 'incomplete' : 'damaged'} />;
}

export function Viewer() {
  const [language, setLanguage] = useState(readersLanguage);
  const address = useAddress();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  const other = language === 'en' ? 'pt-BR' : 'en';
  return (
    <LanguageContext.Provider value={language}>
      <Page key={address.fragment} {...address} />
      <footer className="screen-only">
        <p className="hint">{TEXTS[language].privacy}</p>
        <button className="plain" lang={other} onClick={() => setLanguage(other)}>
          {TEXTS[other].languageName}
        </button>
      </footer>
    </LanguageContext.Provider>
  );
}
