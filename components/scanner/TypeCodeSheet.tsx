import { useState } from 'react';
import { parseBarcode } from '@/domain/barcode';
import { identify, type Code } from '@/domain/scanner/identify';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../form/TextBox';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { KeepTyped } from './KeepTyped';

type Props = {
  onCode(code: Code): void;
  /** Absent where no gift is being made; there, a list's link is what people bring. */
  onKeep?(code: Code): void;
};

function TypeCodeForm({ onCode, onKeep }: Props) {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [wantsLetters, setWantsLetters] = useState(!onKeep);

  function submit() {
    const code = identify({ type: 'typed', text: typed });
    if (code && ['product', 'share', 'link'].includes(code.kind)) return onCode(code);
    const parsed = parseBarcode(typed, 'typed');
    if (!parsed.ok) setError(t(`scanner.refused.${parsed.reason}`));
  }

  return (
    <>
      <TextBox
        // iOS changes the keyboard only for a new box.
        key={String(wantsLetters)}
        label={t(onKeep ? 'scanner.barcode' : 'scanner.typing.linkLabel')}
        hint={onKeep && t('scanner.typing.hint')}
        error={error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        inputMode={wantsLetters ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        trailing={
          <PillButton
            small
            look="plain"
            label={t(wantsLetters ? 'scanner.typing.digits' : 'scanner.typing.letters')}
            onPress={() => setWantsLetters(!wantsLetters)}
          />
        }
      />
      <PillButton label={t('scanner.typing.use')} onPress={submit} />
      {error && onKeep && (
        <KeepTyped typed={typed} onKeep={(text) => onKeep({ kind: 'shopCode', text })} />
      )}
    </>
  );
}

export function TypeCodeSheet({ onClose, ...form }: Props & { onClose(): void }) {
  const { t } = useTexts();
  return (
    <Sheet title={t('scanner.typing.open')} onClose={onClose}>
      <TypeCodeForm {...form} />
    </Sheet>
  );
}
