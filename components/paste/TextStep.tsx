import { useRef, useState } from 'react';
import { isBlank } from '@/domain/text';
import { useClipboardText } from '@/hooks/paste/useClipboardText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../form/TextBox';
import { Row } from '../ui/Flex';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { Scroll } from '../ui/Scroll';
import { TopBar } from '../ui/TopBar';

type Props = { text: string; error: string | undefined; onText(text: string): void };

/** Where a list is pasted by hand, typed or changed. */
export function TextStep({ text, error, onText }: Props) {
  const { t } = useTexts();
  const readClipboard = useClipboardText();
  const [typed, setTyped] = useState(text);
  useLeaveGuard(typed !== text, useRef(false));

  async function paste() {
    const copied = await readClipboard();
    // What was typed stays; a text that was only shown gives way.
    if (copied) onText(typed === text ? copied : `${typed}\n${copied}`);
  }

  return (
    <Page>
      <TopBar title={t('paste.title')} />
      <Scroll>
        <TextBox
          multiline
          numberOfLines={8}
          label={t('paste.text')}
          placeholder={t('paste.example')}
          hint={t('paste.hint')}
          error={typed === text ? error : undefined}
          value={typed}
          onChangeText={setTyped}
        />
        <Row wrap>
          <PillButton
            grow
            look="soft"
            icon="clipboard-outline"
            label={t('paste.paste')}
            onPress={paste}
          />
          <PillButton
            grow
            label={t('paste.preview')}
            disabled={isBlank(typed)}
            onPress={() => onText(typed)}
          />
        </Row>
      </Scroll>
    </Page>
  );
}
