import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useGiftDraft } from '@/hooks/gifts/useGiftDraft';
import { useScannedGift, type ScannedGift } from '@/hooks/scanner/useScannedGift';
import { useBackButton } from '@/hooks/useBackButton';
import { useTexts } from '@/hooks/useTexts';
import { MoneyField, TextField } from '../form/fields';
import { PhotoSlot } from '../gifts/PhotoSlot';
import { Column, Row } from '../ui/Flex';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { CodeNotes } from './CodeNotes';
import { Digits } from './Digits';

/** For the shutter above the form and the button below it. */
export type ScannedGiftControls = Pick<ReturnType<typeof useScannedGift>, 'takeShot' | 'save'>;

/** The short form under the viewfinder, which keeps running for the photo. */
export function ScannedGiftForm({ ref, ...gift }: ScannedGift & { ref: Ref<ScannedGiftControls> }) {
  const { t } = useTexts();
  const { form, friends, listNames, takeShot, save, drop } = useScannedGift(gift);
  const { control } = form;
  const { barcode, link } = gift.finding;
  const keepDraft = useGiftDraft(form, gift.listId, gift.id);
  useImperativeHandle(ref, () => ({ takeShot, save }));
  useBackButton(drop, useIsFocused());

  return (
    <>
      <Row>
        <Column fill>
          {barcode ? <Digits barcode={barcode} /> : <Txt numberOfLines={1}>{link}</Txt>}
        </Column>
        <RoundButton icon="close" label={t('scanner.skip')} onPress={drop} />
      </Row>
      <Row gap="cardGap">
        <PhotoSlot form={form} beforePick={keepDraft} />
        <Column fill>
          <TextField
            control={control}
            name="name"
            label={t('gifts.name')}
            hint={
              listNames.length > 0
                ? t('scanner.filledFrom', { list: listNames.join(', ') })
                : t('scanner.nameLater')
            }
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('price')}
          />
        </Column>
      </Row>
      <Row gap="cardGap" style={styles.pair}>
        <Column fill>
          <MoneyField control={control} name="price" label={t('gifts.price')} />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="store"
            label={t('gifts.store')}
            autoCapitalize="words"
          />
        </Column>
      </Row>
      {barcode && <CodeNotes barcode={barcode} friends={friends} />}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
