import { StackActions } from '@react-navigation/native';
import { listIn, type FoundLink } from '@/domain/share/readLink';
import { tidy } from '@/domain/text';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { MenuGroup, MenuRow } from '../ui/Menu';
import { Notice } from '../ui/Notice';

const MAX_SHOWN = 5;
const CLUE_LENGTH = 160;

/** The words before a link, by which the owner knows whom to ask for it again. */
const clueTo = ({ before }: FoundLink) =>
  [...tidy(before.slice(-2 * CLUE_LENGTH).replace(/\S*$/, ''))].slice(-CLUE_LENGTH).join('');

/** What a paste holds beside replies: friends' lists, and links that cannot be read. */
export function OtherLinks({ links }: { links: readonly FoundLink[] }) {
  const stack = useStack();
  const { t } = useTexts();
  const broken = links.filter((link) => !link.ok);
  const lists = links.filter(listIn);
  const open = ({ fragment }: FoundLink) =>
    stack.isFocused() && stack.dispatch(StackActions.push('OpenLink', { text: `#${fragment}` }));
  return (
    <>
      {broken.length > MAX_SHOWN && (
        <Notice kind="error" text={t('givers.replies.unreadable', { count: broken.length })} />
      )}
      {broken.slice(0, MAX_SHOWN).map((link, index) => {
        const text = clueTo(link);
        const clue = text && t('givers.replies.unreadableAfter', { text });
        return (
          <Notice
            key={index}
            kind="error"
            text={`${t(`saved.linkErrors.${link.reason}`)} ${clue}`}
          />
        );
      })}
      {lists.length > 0 && (
        <MenuGroup>
          {lists.map((link) => (
            <MenuRow
              key={link.fragment}
              icon="bookmark-outline"
              label={listIn(link)?.name ?? ''}
              detail={t('saved.import')}
              onPress={() => open(link)}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
