import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import { afterPaint } from '../afterPaint';
import { firstAddress, readAddress } from '../links';
import { loadLater, type Later } from '../loadLater';
import { LANGUAGE_KEY, writeStored } from '../storage';
import { LanguageContext, readersLanguage, TEXTS } from '../texts';
import { ListPage } from './ListPage';
import { Waiting } from './Waiting';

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

export function Viewer({ loaded }: { loaded: Later | undefined }) {
  const [language, setLanguage] = useState(readersLanguage);
  const [later, setLater] = useState(loaded);
  const address = useAddress();
  useEffect(() => afterPaint(() => void loadLater().then(setLater)), []);
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  const other = language === 'en' ? 'pt-BR' : 'en';
  function switchLanguage() {
    setLanguage(other);
    writeStored(LANGUAGE_KEY, other);
  }

  const { read } = address;
  const waiting = <Waiting onLoad={setLater} />;
  return (
    <LanguageContext.Provider value={language}>
      {read.ok && read.value.kind === 'list' ? (
        <ListPage key={address} list={read.value.list} later={later} waiting={waiting} />
      ) : later ? (
        <later.OtherPage {...address} />
      ) : (
        waiting
      )}
      <footer className="screen-only">
        {later && <later.Privacy />}
        <button className="plain" lang={other} onClick={switchLanguage}>
          {TEXTS[other].languageName}
        </button>
      </footer>
    </LanguageContext.Provider>
  );
}
