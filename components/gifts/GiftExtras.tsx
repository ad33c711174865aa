import { barcodeSearchUrl } from '@/domain/barcode/search';
import { shopNameOf } from '@/domain/shops';
import { hostOf } from '@/domain/storeLink';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Txt } from '../ui/Txt';

/** Notes, store link and barcode: what a gift's sheet adds to its card. */
export function GiftExtras({ gift }: { gift: Pick<SharedGift, 'notes' | 'link' | 'barcode'> }) {
  const { t, guest } = useTexts();
  const { openLink } = useHandOff();
  const { notes, link, barcode } = gift;
  return (
    <>
      {notes && (
        <Txt tone="inkSoft" selectable>
          {notes}
        </Txt>
      )}
      {(link || barcode) && (
        <Column>
          {link && (
            <MenuRow
              icon="storefront-outline"
              label={t('gifts.openStore')}
              detail={shopNameOf(link) ?? hostOf(link)}
              onPress={() => openLink(link)}
            />
          )}
          {barcode && (
            <MenuRow
              icon="barcode-outline"
              label={guest.gift.searchProduct}
              detail={barcode}
              onPress={() => openLink(barcodeSearchUrl(barcode))}
            />
          )}
        </Column>
      )}
    </>
  );
}
