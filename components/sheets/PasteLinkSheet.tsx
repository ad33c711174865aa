import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { sortPaste } from '@/domain/givers/replies/sortPaste';
import { pasteProblem } from '@/hooks/givers/giverWords';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppStore } from '@/store/hooks';
import { TextBox } from '../form/TextBox';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

/** `forReplies` only changes the words: either sheet takes both lists and replies. */
type Props = { title: string; forReplies?: boolean; onClose(): void };

/** Nobody corrects a longer text in the box, so it goes straight on, and is read only once. */
const MAX_SHOWN = 10_000;

/** Takes friends' lists and guests' replies, as links or as whole chat messages. */
export function PasteLinkSheet({ title, forReplies, onClose }: Props) {
  const stack = useStack();
  const store = useAppStore();
  const texts = useTexts();
  const { t } = texts;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function type(text: string) {
    setTyped(text);
    setError(undefined);
  }

  function open(text: string) {
    if (!text.trim()) return setError(t('fields.required'));
    const paste =
      text.length > MAX_SHOWN ? undefined : sortPaste(text, store.getState().records.lists);
    if (paste?.kind === 'refused') setError(pasteProblem(paste.reason, texts));
    else if (stack.isFocused()) stack.navigate('OpenLink', { text });
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    type(text.length > MAX_SHOWN ? '' : text);
    open(text);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextBox
        value={typed}
        onChangeText={type}
        error={error}
        label={t('saved.paste.label')}
        hint={t(forReplies ? 'givers.pasteHint' : 'saved.paste.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => open(typed)}
        trailing={
          <RoundButton
            icon="clipboard-outline"
            tone="brand"
            label={t('saved.paste.paste')}
            onPress={paste}
          />
        }
      />
      <Row wrap>
        {!forReplies && (
          <PillButton
            grow
            look="soft"
            icon="qr-code-outline"
            label={t('saved.scan')}
            onPress={() => stack.navigate('Scanner', {})}
          />
        )}
        <PillButton
          grow
          label={t(
            !forReplies ? 'saved.paste.open' : typed ? 'givers.read' : 'givers.pasteAndRead',
          )}
          onPress={() => (forReplies && !typed ? paste() : open(typed))}
        />
      </Row>
    </Sheet>
  );
}
