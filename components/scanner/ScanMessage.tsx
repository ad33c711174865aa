import { lookUpBarcode } from '@/domain/scanner/catalogue';
import type { Code } from '@/domain/scanner/identify';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { hostOf } from '@/domain/storeLink';
import type { ScanStatus } from '@/hooks/scanner/useScanFlow';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { releasePhotos } from '@/store/commands/photos';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { Notice } from '../ui/Notice';
import { AlreadyListed } from './AlreadyListed';
import { CodeChoices } from './CodeChoices';
import { ProductLookUp } from './ProductLookUp';

type Target = {
  /** The list that a run of scanning adds to. */
  addsTo: string | undefined;
  /** Absent where no gift is being made. */
  onKeep?(code: Code): void;
};

function Added({ giftId, ...about }: { giftId: string; code: Code } & Target) {
  const { t } = useTexts();
  const { run } = useCommand();
  const store = useAppStore();
  const gift = useAppSelector((state) => state.records.gifts[giftId]);
  if (!gift) return <AboutCode {...about} />;
  const undo = () =>
    run(remove('gifts', giftId)) && store.dispatch(releasePhotos([gift.photoPath]));
  return (
    <Notice
      kind="success"
      text={isUnnamed(gift) ? t('scanner.addedUnnamed') : t('scanner.added', { name: gift.name })}
      action={{ label: t('common.undo'), onPress: undo }}
    />
  );
}

function AboutCode({ code, addsTo, onKeep }: { code: Code } & Target) {
  const { t } = useTexts();
  const listed = useAppSelector(
    ({ records }) => lookUpBarcode(records, code.text, { listId: addsTo }).duplicate,
  );
  if (listed) return <AlreadyListed key={listed.id} gift={listed} />;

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

type Props = Target & { status: ScanStatus; onChoose(code: Code): void };

export function ScanMessage({ status, onChoose, ...target }: Props) {
  const { t } = useTexts();
  switch (status.about) {
    case 'added':
      return <Added giftId={status.giftId} code={status.code} {...target} />;
    case 'code':
      return <AboutCode code={status.code} {...target} />;
    case 'picture':
      return <Notice kind="warning" text={t(`scanner.picture.${status.problem}`)} />;
    case 'choices':
      return <CodeChoices codes={status.codes} onChoose={onChoose} />;
  }
}
