import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDeleteGifts } from '@/hooks/lists/useDeleteGifts';
import type { Selection } from '@/hooks/lists/useSelection';
import { useBackButton } from '@/hooks/useBackButton';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { space } from '@/theme/metrics';
import type { Gift } from '@/types/gift';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

const ACTIONS = [
  { action: 'copy', icon: 'copy-outline' },
  { action: 'move', icon: 'arrow-redo-outline' },
  { action: 'category', icon: 'pricetag-outline' },
  { action: 'delete', icon: 'trash-outline' },
] as const;

type Props = {
  selection: Selection;
  /** The gifts that the filters let through: "all" means these. */
  shown: readonly Gift[];
  onOpen(sheet: 'copy' | 'move' | 'category'): void;
};

/** What can be done with the ticked gifts, within a thumb's reach. */
export function SelectionBar({ selection: { ids, selected, select, end }, shown, onOpen }: Props) {
  const { t } = useTexts();
  const { absorbSecondTap } = useDialogs();
  const deleteGifts = useDeleteGifts();
  // Then the button may take a line of its own, so that no word is broken.
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  const hasAll = shown.every(({ id }) => ids?.has(id));
  useBackButton(end, useIsFocused());

  function finish() {
    absorbSecondTap();
    end();
  }
  async function deleteSelected() {
    if (await deleteGifts(selected)) finish();
  }

  return (
    <Column style={styles.bar}>
      <Row gap="hair" wrap={hasLargeText}>
        <RoundButton icon="close" label={t('lists.selection.end')} onPress={finish} />
        <Txt kind="strong" aria-live="polite" fill={!hasLargeText} style={styles.count}>
          {t('lists.selection.count', { count: selected.length })}
        </Txt>
        <PillButton
          small
          look="plain"
          label={t(hasAll ? 'lists.selection.none' : 'lists.selection.all')}
          onPress={() => select(hasAll ? [] : [...selected, ...shown])}
        />
      </Row>
      <Row gap="hair">
        {ACTIONS.map(({ action, icon }) => (
          <Tappable
            key={action}
            disabled={selected.length === 0}
            onPress={action === 'delete' ? deleteSelected : () => onOpen(action)}
            style={styles.action}
          >
            <Icon name={icon} size={22} tone="brand" />
            <Txt kind="caption" center maxFontSizeMultiplier={1.3}>
              {t(`lists.selection.actions.${action}`)}
            </Txt>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { margin: -space.tight },
  count: { flexGrow: 1 },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.hair },
});
