import { blindSpotsOf, lookUpBarcode } from '@/domain/scanner/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { CodeNotes } from './CodeNotes';
import { Digits } from './Digits';
import { SavedListLink } from './SavedListLink';

/** A giver in a shop, checking a product against friends' lists. */
export function ProductLookUp({ barcode }: { barcode: string }) {
  const { t } = useTexts();
  const records = useAppSelector((state) => state.records);
  const { friends } = lookUpBarcode(records, barcode);
  const savedLists = Object.values(records.savedLists);
  const blindSpots = friends.length > 0 ? [] : blindSpotsOf(savedLists);
  const miss = savedLists.length === 0 ? 'noLists' : blindSpots.length > 0 ? 'maybe' : 'nowhere';
  return (
    <>
      <Digits barcode={barcode} />
      <CodeNotes barcode={barcode} friends={friends} />
      {friends.length === 0 && <Notice text={t(`scanner.lookUp.${miss}`)} />}
      {blindSpots.map(({ savedList, withoutCode, leftOut }) => (
        <SavedListLink key={savedList.id} savedList={savedList}>
          {withoutCode > 0 && (
            <Txt kind="note">{t('scanner.lookUp.withoutCode', { count: withoutCode })}</Txt>
          )}
          {leftOut > 0 && <Txt kind="note">{t('scanner.lookUp.leftOut', { count: leftOut })}</Txt>}
        </SavedListLink>
      ))}
    </>
  );
}
