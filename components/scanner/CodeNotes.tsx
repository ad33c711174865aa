import { parseBarcode } from '@/domain/barcode';
import { isSettled } from '@/domain/guest/gift';
import type { Knowledge } from '@/domain/scanner/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { GiftFacts } from '../gifts/GiftFacts';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { SavedListLink } from './SavedListLink';

/** What is worth knowing about a code: that it is no ordinary product, and which friends want it. */
export function CodeNotes({ barcode, friends }: { barcode: string } & Pick<Knowledge, 'friends'>) {
  const { t } = useTexts();
  const parsed = parseBarcode(barcode, 'typed');
  const kind = parsed.ok && parsed.value.kind;
  return (
    <>
      {(kind === 'inStore' || kind === 'case') && (
        <Notice kind="warning" text={t(`scanner.kinds.${kind}`)} />
      )}
      {friends.map(({ savedList, gift }) => (
        <SavedListLink
          key={`${savedList.id} ${gift.number}`}
          savedList={savedList}
          giftNumber={gift.number}
        >
          <Txt kind="strong" numberOfLines={2}>
            {gift.name}
          </Txt>
          <GiftFacts gift={gift} group={gift.group} />
          {!gift.taken && isSettled(gift) && (
            <Txt kind="note" tone="amber">
              {t('scanner.lookUp.funded')}
            </Txt>
          )}
        </SavedListLink>
      ))}
    </>
  );
}
