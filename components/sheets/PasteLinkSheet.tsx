import { getStringAsync } from 'expo-clipboard';
import * as z from 'zod/mini';
import { readLink } from '@/domain/share';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { fail, ok } from '@/types/result';
import { TextField } from '../form/fields';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

type Props = { title: string; onClose(): void };

/** Takes a friend's list or a guest's reply, as a link or as the whole chat message. */
export function PasteLinkSheet({ title, onClose }: Props) {
  const stack = useStack();
  const rules = useFieldRules();
  const { t } = useTexts();
  const link = rules.required((typed) => {
    const content = readLink(typed);
    return content.ok ? ok(typed) : fail(t(`saved.linkErrors.${content.reason}`));
  });
  const form = useSchemaForm(z.object({ text: link }), { text: '' });
  const open = form.handleSubmit(({ text }) => {
    if (stack.isFocused()) stack.navigate('OpenLink', { text });
  });

  async function paste() {
    form.setValue('text', await getStringAsync().catch(() => ''));
    await open();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={t('saved.paste.label')}
        hint={t('saved.paste.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => open()}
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
        <PillButton
          grow
          look="soft"
          icon="qr-code-outline"
          label={t('saved.scan')}
          onPress={() => stack.navigate('Scanner', {})}
        />
        <PillButton grow label={t('saved.paste.open')} onPress={open} />
      </Row>
    </Sheet>
  );
}
