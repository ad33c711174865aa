import { useEffect, useEffectEvent, useState } from 'react';
import { Preview } from '@/components/paste/Preview';
import { TextStep } from '@/components/paste/TextStep';
import { Gone } from '@/components/ui/Gone';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import { MAX_PASTED, parseGiftText, type GiftText } from '@/domain/giftText';
import { readLink } from '@/domain/share';
import { isBlank } from '@/domain/text';
import { clipboardText } from '@/hooks/paste/useClipboardText';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { Language } from '@/types/fields';

type Step = {
  text: string;
  read?: GiftText;
  holdsOurLink?: boolean;
  refusal?: 'tooLong' | 'nothing';
};

function stepFor(text: string, language: Language): Step {
  const read = parseGiftText(text, language);
  // A box that held a text this long would freeze.
  if (!read.ok) return { text: '', refusal: read.reason };
  if (read.value.gifts.length + read.value.skipped.length === 0) {
    return { text, refusal: isBlank(text) ? undefined : 'nothing' };
  }
  return { text, read: read.value, holdsOurLink: readLink(text).ok };
}

/** Without a text, it starts from what was copied. */
export function PasteList({ route }: ScreenProps<{ listId: string; text?: string }>) {
  const { listId, text } = route.params;
  const stack = useStack();
  const { t, language } = useTexts();
  const exists = useAppSelector((state) => listId in state.records.lists);
  const [step, setStep] = useState(() =>
    text === undefined ? undefined : stepFor(text, language),
  );
  const take = (pasted: string) => setStep(stepFor(pasted, language));

  const takeCopied = useEffectEvent(take);
  useEffect(() => {
    if (text === undefined) void clipboardText().then((copied) => takeCopied(copied));
  }, [text]);

  if (!exists) return <Gone />;
  if (!step) {
    return (
      <Page>
        <TopBar title={t('paste.title')} />
      </Page>
    );
  }
  if (!step.read) {
    const error =
      step.refusal &&
      t(`paste.refused.${step.refusal}`, { lines: MAX_PASTED.lines.toLocaleString(language) });
    return <TextStep key={step.text} text={step.text} error={error} onText={take} />;
  }
  const open = {
    label: t('paste.openOurLink'),
    onPress: () => stack.replace('OpenLink', { text: step.text }),
  };
  return (
    <Preview
      listId={listId}
      read={step.read}
      notice={step.holdsOurLink && <Notice text={t('paste.holdsOurLink')} action={open} />}
      onEditText={() => setStep({ text: step.text })}
    />
  );
}
