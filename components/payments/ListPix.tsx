import { useState } from 'react';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, space } from '@/theme/metrics';
import type { PixAccount } from '@/types/wishList';
import { Column, Row } from '../ui/Flex';
import { MenuGroup, MenuRow } from '../ui/Menu';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { PixBackdrop } from './PixBackdrop';
import { PixCharge } from './PixCharge';
import { PixCode } from './PixCode';

type Props = {
  account: PixAccount;
  isPremium: boolean;
  /** In place of opening the code. */
  onPress?(): void;
};

/** The Pix of a list as a whole: the plain code, or Premium's panel for any amount. */
export function ListPix({ account, isPremium, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  const open = onPress ?? (() => setIsOpen(true));
  const title = t(isPremium ? 'payments.panel.title' : 'payments.code.title');
  return (
    <>
      {isPremium ? (
        <Column style={styles.panel}>
          <PixBackdrop />
          <Row wrap spread gap="cardGap" style={styles.content}>
            <Column style={styles.words}>
              <Txt kind="subtitle" tone="onBrand">
                {title}
              </Txt>
              <Txt kind="note" tone="onBrand">
                {t('payments.panel.body')}
              </Txt>
            </Column>
            <PillButton
              small
              look="inverse"
              icon="qr-code-outline"
              label={t('payments.panel.action')}
              onPress={open}
            />
          </Row>
        </Column>
      ) : (
        <MenuGroup>
          <MenuRow icon="qr-code-outline" label={title} detail={account.name} onPress={open} />
        </MenuGroup>
      )}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {isPremium ? <PixCharge account={account} /> : <PixCode account={account} />}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.brand },
  content: { padding: space.fieldGap },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));
