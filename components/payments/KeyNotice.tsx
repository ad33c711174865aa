import { namesTwoPeople } from '@/domain/pix';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { pixOf, type WishList } from '@/types/wishList';
import { Notice } from '../ui/Notice';

/** Says what keeps guests from paying: no key, or a name that their banks will not show. */
export function KeyNotice({ list }: { list: WishList }) {
  const stack = useStack();
  const { t } = useTexts();
  const account = pixOf(list);
  if (account && !namesTwoPeople(account)) return null;
  return (
    <Notice
      kind="warning"
      text={account ? t('payments.wrongName', { name: account.name }) : t('payments.noKey')}
      action={{
        label: t(account ? 'payments.fixName' : 'payments.addKey'),
        onPress: () => stack.navigate('ListEditor', { listId: list.id }),
      }}
    />
  );
}
