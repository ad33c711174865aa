import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native-paper';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useDialogs } from '@/hooks/useDialogs';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { pickPhoto, type PhotoSource } from '@/services/photos/pick';
import { releasePhotos } from '@/store/commands/photos';
import { saveNow } from '@/store/commands/wholeState';
import { useAppDispatch } from '@/store/hooks';
import { radius, size, space } from '@/theme/metrics';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { GiftPhoto } from './GiftPhoto';

type Props = { form: GiftForm; beforePick(): void };

/** Adds, changes or removes a form's photo. Photos that end up unused go when the form does. */
export function PhotoSlot({ form, beforePick }: Props) {
  const { value, onChange } = useController({ control: form.control, name: 'photoPath' }).field;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const [step, setStep] = useState<'choosing' | 'picking'>();

  const seen = useRef(new Set<string>());
  useEffect(() => {
    if (value) seen.current.add(value);
  }, [value]);
  useEffect(() => () => void dispatch(releasePhotos([...seen.current])), [dispatch]);

  async function load(source: PhotoSource) {
    setStep('picking');
    beforePick();
    await dispatch(saveNow());
    const photo = await pickPhoto(source);
    setStep(undefined);
    if (!photo.ok) notify(t(`gifts.photo.${photo.reason}`), { isError: true });
    else if (photo.value) onChange(photo.value);
    return photo.ok;
  }

  const pick = (source: PhotoSource) => form.waitForPhoto(load(source));

  function removePhoto() {
    setStep(undefined);
    onChange('');
  }

  return (
    <>
      <Tappable
        aria-label={t(value ? 'gifts.photo.change' : 'gifts.photo.add')}
        aria-busy={step === 'picking'}
        onPress={() => setStep((now) => now ?? 'choosing')}
        style={[styles.slot, !value && styles.empty]}
      >
        {step === 'picking' ? (
          <ActivityIndicator aria-hidden />
        ) : value ? (
          <GiftPhoto name={value} size={size.photoSlot} />
        ) : (
          <>
            <Icon name="camera-outline" size={28} tone="brand" />
            <Txt kind="caption" tone="inkSoft" center>
              {t('gifts.photo.add')}
            </Txt>
          </>
        )}
      </Tappable>
      {step === 'choosing' && (
        <Sheet title={t('gifts.photo.title')} onClose={() => setStep(undefined)}>
          <Column>
            <MenuRow
              icon="camera-outline"
              label={t('gifts.photo.camera')}
              onPress={() => pick('camera')}
            />
            <MenuRow
              icon="images-outline"
              label={t('gifts.photo.gallery')}
              onPress={() => pick('gallery')}
            />
            {value !== '' && (
              <MenuRow
                danger
                icon="trash-outline"
                label={t('gifts.photo.remove')}
                onPress={removePhoto}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    width: size.photoSlot,
    height: size.photoSlot,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  empty: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
