import { parseBarcode } from '@/domain/barcode';
import { canBeShopCode } from '@/domain/scanner/identify';
import { tidy } from '@/domain/text';
import { useTexts } from '@/hooks/useTexts';
import { PillButton } from '../ui/PillButton';

/** The way on for typed text that was refused, but may be just what the box says. */
export function KeepTyped({ typed, onKeep }: { typed: string; onKeep(code: string): void }) {
  const { t } = useTexts();
  if (!canBeShopCode(typed)) return null;
  const parsed = parseBarcode(typed, 'typed');
  const isTwelve = !parsed.ok && parsed.reason === 'digitMissing';
  return (
    <PillButton
      small
      look="plain"
      label={t(isTwelve ? 'scanner.found.keepTwelve' : 'scanner.found.keep')}
      onPress={() => onKeep(isTwelve ? `0${typed.replace(/\D/g, '').slice(-12)}` : tidy(typed))}
    />
  );
}
