import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { useDialogs } from '@/hooks/useDialogs';
import { useHostedSheet } from './SheetHost';
import type { SheetProps } from './SheetModal';

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet(sheet: SheetProps) {
  const navigation = useNavigation();
  const { offerToastSpot, absorbSecondTap } = useDialogs();
  const close = useEffectEvent(sheet.onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return absorbSecondTap;
  }, [absorbSecondTap]);

  // The sheet floats above the navigator, so it must not outstay its screen.
  useEffect(() => navigation.addListener('blur', () => close()), [navigation]);

  useBackButton(sheet.onClose);
  useEffect(() => offerToastSpot('top'), [offerToastSpot]);
  useHostedSheet(sheet);
  return null;
}
