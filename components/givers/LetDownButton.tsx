import type { Verdict } from '@/domain/givers/replies/verdict';
import { greetingName } from '@/domain/givers/samePerson';
import { inWords } from '@/hooks/givers/giverWords';
import { useListLink } from '@/hooks/share/useListLink';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import { PillButton } from '../ui/PillButton';

/** A message for a guest who cannot give what they chose. The link waits until it is up to date. */
export function LetDownButton({ verdict, withLink }: { verdict: Verdict; withLink: boolean }) {
  const texts = useTexts();
  const { send } = useHandOff();
  const link = useListLink(verdict.listId ?? '');
  const name = greetingName(verdict.reply.guest);
  const gifts = inWords(verdict.letDown, texts);
  const message = texts.t('givers.replies.letDown.message', { name, gifts });
  return (
    <PillButton
      small
      look="soft"
      icon="paper-plane-outline"
      label={texts.t('givers.replies.letDown.tell', { name })}
      onPress={() => (withLink ? link.send((url) => `${message}\n${url}`) : send(message))}
    />
  );
}
