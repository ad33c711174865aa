import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { MenuGroup, MenuRow } from '../ui/Menu';

/** The way to check a product in a shop against friends' lists. */
export function LookUpEntry() {
  const stack = useStack();
  const { t } = useTexts();
  return (
    <MenuGroup>
      <MenuRow
        icon="barcode-outline"
        label={t('scanner.lookUp.entry')}
        detail={t('scanner.lookUp.entryDetail')}
        onPress={() => stack.navigate('Scanner', {})}
      />
    </MenuGroup>
  );
}
