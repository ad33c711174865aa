import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

type SetSheet = (id: string, sheet: SheetProps | undefined) => void;

const SheetsContext = createContext<SetSheet | undefined>(undefined);

/**
 * Draws the open sheets above its children. The library is mounted with the first sheet, so that a
 * launch does not pay for it, and then stays, since it finishes each sheet's closing.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<ReadonlyMap<string, SheetProps>>();
  const setSheet = useCallback<SetSheet>((id, sheet) => {
    setSheets((open) => {
      const next = new Map(open);
      if (sheet) next.set(id, sheet);
      else next.delete(id);
      return next;
    });
  }, []);

  return (
    <SheetsContext value={setSheet}>
      {children}
      {sheets && (
        <BottomSheetModalProvider>
          {Array.from(sheets, ([id, sheet]) => (
            <SheetModal key={id} {...sheet} />
          ))}
        </BottomSheetModalProvider>
      )}
    </SheetsContext>
  );
}

export function useHostedSheet(sheet: SheetProps) {
  const setSheet = use(SheetsContext);
  if (!setSheet) throw new Error('A Sheet needs a SheetHost above it.');
  const id = useId();
  useLayoutEffect(() => setSheet(id, sheet), [setSheet, id, sheet]);
  useLayoutEffect(() => () => setSheet(id, undefined), [setSheet, id]);
}
