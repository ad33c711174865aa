import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { GiftPhoto } from '@/components/gifts/GiftPhoto';
import { Column, Row } from '@/components/ui/Flex';
import { Gone } from '@/components/ui/Gone';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Tag } from '@/components/ui/Tag';
import { TopBar } from '@/components/ui/TopBar';
import { barcodeSearchUrl } from '@/domain/barcode/search';
import { useNaming } from '@/hooks/scanner/useNaming';
import { useHandOff } from '@/hooks/useHandOff';
import { useReadOnly } from '@/hooks/useReadOnly';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { size, space } from '@/theme/metrics';
import { MAX_LENGTH } from '@/types/fields';

/** Steps through a list's unnamed gifts. One box serves them all, so the keyboard stays open. */
export function NameGifts({ route }: ScreenProps<{ listId: string }>) {
  const { t, money } = useTexts();
  const { gift, step, total, typed, setTyped, next, previous } = useNaming(route.params.listId);
  const { openLink } = useHandOff();
  const { width } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const box = useRef<TextInput>(null);
  const limit = useReadOnly('gifts', gift?.id);
  if (!gift) return <Gone />;

  /** In a browser, a tap on a button takes the keyboard away. */
  function thenType(move: () => void) {
    box.current?.focus();
    move();
  }

  const { barcode, link, price, store } = gift;
  const page = barcode ? barcodeSearchUrl(barcode) : link;
  const facts = [barcode, price !== undefined && money(price), store].filter(Boolean).join(' · ');

  const footer = (
    <Row>
      {step > 0 && (
        <PillButton
          small
          look="soft"
          label={t('scanner.naming.previous')}
          onPress={() => thenType(previous)}
        />
      )}
      <PillButton
        small
        grow
        label={t(step + 1 < total ? 'scanner.naming.next' : 'scanner.naming.finish')}
        onPress={() => thenType(next)}
      />
    </Row>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page footer={footer}>
        <TopBar title={t('scanner.naming.title')}>
          {total > 1 && (
            <Tag tone="brand" label={t('scanner.naming.step', { step: step + 1, total })} />
          )}
        </TopBar>
        <Column fill gap="tight" style={styles.body}>
          <View
            style={[styles.photo, { maxHeight: width - 2 * space.gutter }]}
            onLayout={({ nativeEvent: { layout } }) =>
              setRoom(Math.min(layout.width, layout.height))
            }
          >
            <GiftPhoto
              name={gift.photoPath}
              size={gift.photoPath ? room : Math.min(room, size.photoSlot)}
            />
          </View>
          <ReadOnlyNotice limit={limit} />
          <TextBox
            ref={box}
            readOnly={limit !== undefined}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_LENGTH.name}
            label={t('gifts.name')}
            hint={facts || undefined}
            autoFocus
            enterKeyHint={step + 1 < total ? 'next' : 'done'}
            submitBehavior="submit"
            // The browser's twin of `submitBehavior`.
            blurOnSubmit={false}
            onSubmitEditing={next}
            trailing={
              page && (
                <PillButton
                  small
                  look="plain"
                  icon={barcode ? 'search' : 'open-outline'}
                  label={t(barcode ? 'scanner.naming.search' : 'scanner.naming.open')}
                  spokenLabel={barcode && t('scanner.naming.searchFor', { code: barcode })}
                  onPress={() => openLink(page)}
                />
              )
            }
          />
        </Column>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
