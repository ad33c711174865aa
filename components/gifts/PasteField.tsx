import { useController } from 'react-hook-form';
import { isPaste, readPaste, withoutOldLink } from '@/domain/paste/product';
import { parseStoreLink } from '@/domain/storeLink';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import type { PasteTarget, ProductFill } from '@/hooks/gifts/useProductFill';
import { useClipboardText } from '@/hooks/paste/useClipboardText';
import { useTexts } from '@/hooks/useTexts';
import { TextBox, type TextBoxProps } from '../form/TextBox';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';

type Props = Omit<TextBoxProps, 'value' | 'ref' | 'error' | 'onChangeText' | 'trailing'> & {
  form: GiftForm;
  name: PasteTarget;
  product: ProductFill;
  /** The paste holds several gifts. The field stays as it was. */
  onList(text: string): void;
};

/** A gift's name or link. A shop's message that is pasted into it fills the form. */
export function PasteField({ form, name, product, onList, ...box }: Props) {
  const { t, language } = useTexts();
  const readClipboard = useClipboardText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  const filled = product.filledBy(name);

  function take(text: string) {
    const pasted = readPaste(text, language);
    if (pasted === 'list') return onList(text);
    if (pasted && (name === 'name' || pasted.link)) return product.fill(pasted, name);
    const link = name === 'link' && parseStoreLink(text);
    onChange(link && link.ok ? link.value : text.replace(/\s+/g, ' ').trimStart());
  }

  function change(text: string) {
    if (!isPaste(value, text)) onChange(text.replace(/\n/g, ''));
    else take(name === 'link' ? withoutOldLink(value, text) : text);
  }

  async function paste() {
    const text = await readClipboard();
    if (text) take(text);
  }

  return (
    <Column gap="tight">
      <TextBox
        ref={ref}
        value={value}
        onChangeText={change}
        error={fieldState.error?.message}
        // Once there is text, an empty end keeps it off the box's edge.
        trailing={
          value === '' ? (
            <RoundButton
              icon="clipboard-outline"
              tone="brand"
              label={t(`gifts.pasteInto.${name}`)}
              onPress={paste}
            />
          ) : (
            <Column />
          )
        }
        {...box}
      />
      {filled.some((other) => other !== name) && (
        <Notice
          kind="success"
          text={t('gifts.filled', {
            fields: filled.map((each) => t(`gifts.fieldWords.${each}`)).join(', '),
          })}
        />
      )}
    </Column>
  );
}
