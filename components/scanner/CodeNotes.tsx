import { parseBarcode } from '@/domain/barcode';
import type { Knowledge } from '@/domain/scanner/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';

const MAX_FRIENDS = 3;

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
      {friends.slice(0, MAX_FRIENDS).map(({ savedList, gift }) => {
        const { ownerName: owner, name: list } = savedList.payload;
        const place = owner
          ? t('scanner.onFriendsList', { owner, list })
          : t('scanner.onUnsignedList', { list });
        const text = gift.taken ? `${place} ${t('scanner.takenThere')}` : place;
        return <Notice key={savedList.id} text={text} />;
      })}
    </>
  );
}
