import { lookUpBarcode } from '@/domain/scanner/catalogue';
import type { Code } from '@/domain/scanner/identify';
import { hostOf } from '@/domain/storeLink';
import type { ScanStatus } from '@/hooks/scanner/useScanFlow';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { releasePhotos } from '@/store/commands/photos';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';
import { CodeNotes } from './CodeNotes';
import { Digits } from './Digits';

type Keep = { /** Absent where no gift is being made. */ onKeep?(code: Code): void };

function Added({ giftId, code, onKeep }: { giftId: string; code: Code } & Keep) {
  const { t } = useTexts();
  const { run } = useCommand();
  const store = useAppStore();
  const gift = useAppSelector((state) => state.records.gifts[giftId]);
  if (!gift) return <AboutCode code={code} onKeep={onKeep} />;
  const undo = () =>
    run(remove('gifts', giftId)) && store.dispatch(releasePhotos([gift.photoPath]));
  return (
    <Notice
      kind="success"
      text={t('scanner.added', { name: gift.name })}
      action={{ label: t('common.undo'), onPress: undo }}
    />
  );
}

/** A giver in a shop, checking a product against friends' lists. */
function ProductLookUp({ barcode }: { barcode: string }) {
  const { t } = useTexts();
  const { friends } = lookUpBarcode(
    useAppSelector((state) => state.records),
    barcode,
  );
  return (
    <>
      <Digits barcode={barcode} />
      <CodeNotes barcode={barcode} friends={friends} />
      {friends.length === 0 && <Notice text={t('scanner.found.nowhere')} />}
    </>
  );
}

function AboutCode({ code, onKeep }: { code: Code } & Keep) {
  const { t } = useTexts();
  const keepAs = (label: string) => onKeep && { label, onPress: () => onKeep(code) };
  switch (code.kind) {
    case 'product':
      if (!onKeep) return <ProductLookUp barcode={code.text} />;
      // It is not read again while it stays in view, so this is the way back to it.
      return (
        <Notice
          text={t('scanner.notAdded', { code: code.text })}
          action={keepAs(t('common.retry'))}
        />
      );
    case 'link': {
      const text = t(`scanner.found.${onKeep ? 'link' : 'foreignLink'}`, {
        host: hostOf(code.text) ?? '',
      });
      return <Notice text={text} action={keepAs(t('scanner.found.useLink'))} />;
    }
    case 'shopCode': {
      const text = t('scanner.found.shopCode', { code: code.text });
      return <Notice text={text} action={keepAs(t('scanner.found.keep'))} />;
    }
    case 'boleto':
    case 'receipt':
    case 'pix':
      return <Notice kind="warning" text={t(`scanner.refused.${code.kind}`)} />;
    case 'badDigit':
    case 'unknown':
      return <Notice kind="warning" text={t(`scanner.found.${code.kind}`)} />;
    case 'share':
      return null;
  }
}

type Props = Keep & { status: ScanStatus; onChoose(code: Code): void };

export function ScanMessage({ status, onChoose, onKeep }: Props) {
  const { t } = useTexts();
  switch (status.about) {
    case 'added':
      return <Added giftId={status.giftId} code={status.code} onKeep={onKeep} />;
    case 'code':
      return <AboutCode code={status.code} onKeep={onKeep} />;
    case 'picture':
      return <Notice kind="warning" text={t(`scanner.picture.${status.problem}`)} />;
    case 'choices':
      return (
        <>
          <Txt kind="note" center>
            {t('scanner.found.several')}
          </Txt>
          <Row wrap>
            {status.codes.map((code) => (
              <PillButton
                key={code.text}
                grow
                small
                label={code.text}
                onPress={() => onChoose(code)}
              />
            ))}
          </Row>
        </>
      );
  }
}
