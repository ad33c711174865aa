import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, size, space } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { RoundButton } from './RoundButton';
import { SheetScroll } from './SheetScroll';
import { Txt } from './Txt';

export type SheetProps = { title: string; onClose(): void; children: ReactNode };

// The library's spring leaves a closed sheet's edge over the screen's buttons for a second.
const SLIDE = { duration: 250, easing: Easing.out(Easing.cubic) };

// The library's own parts announce themselves in English, and as sliders.
const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);
const Handle = () => <View style={useStyles().handle} />;

/** What `SheetHost` draws for each `Sheet`. */
export function SheetModal({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTexts();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isRendered = useRef(false);

  useEffect(() => {
    isRendered.current = true;
    const sheet = modal.current;
    sheet?.present();
    return () => {
      isRendered.current = false;
      // Left to itself, the library stops closing when the keyboard hides, and the sheet stays.
      sheet?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      animationConfigs={SLIDE}
      stackBehavior="push"
      // Leaves room for a toast.
      topInset={insets.top + size.toast + space.tight}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => isRendered.current && onClose()}
    >
      <SheetScroll topKey={title}>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="cardGap"
          style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          <Row style={styles.head}>
            <Txt kind="title" role="heading" fill>
              {title}
            </Txt>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </SheetScroll>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.tight,
    marginBottom: space.hair,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: space.gutter },
  head: { marginRight: -space.tight },
}));
