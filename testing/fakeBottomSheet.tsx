import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  Fragment,
} from 'react';
import { Keyboard } from 'react-native';

export * from '@gorhom/bottom-sheet/mock';

export const CLOSING_MS = 250;
const Portal = createContext(undefined);

export function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState({});
  return (
    <Portal value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </Portal>
  );
}

/**
 * As the library's: its content lives in the provider and outlasts it by the closing animation,
 * and a keyboard that hides sends it back up unless `dismiss` forced the closing.
 */
export function BottomSheetModal({ ref, children }) {
  const setSheets = use(Portal);
  const id = useId();
  const isForced = useRef(false);
  useImperativeHandle(ref, () => ({ present() {}, dismiss: () => (isForced.current = true) }));
  useEffect(() => setSheets((all) => ({ ...all, [id]: children })), [setSheets, id, children]);
  useEffect(
    () => () => {
      const closing = setTimeout(() => setSheets((all) => ({ ...all, [id]: null })), CLOSING_MS);
      Keyboard.addListener('keyboardWillHide', () => isForced.current || clearTimeout(closing));
    },
    [setSheets, id],
  );
  return null;
}
