import type { ReactNode } from 'react';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { SavedList } from '@/types/savedList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

type Props = { savedList: SavedList; giftNumber?: number; children: ReactNode };

/** A card that names a friend's list and opens it, at one gift if it has a number. */
export function SavedListLink({ savedList, giftNumber, children }: Props) {
  const stack = useStack();
  const { t } = useTexts();
  const { ownerName: owner, name: list } = savedList.payload;
  const open = () =>
    stack.isFocused() && stack.push('SavedList', { savedListId: savedList.id, giftNumber });
  return (
    <Card tight onPress={open}>
      <Row>
        <Column fill>
          <Txt kind="caption" tone="inkSoft">
            {owner
              ? t('scanner.friendsList', { owner, list })
              : t('scanner.unsignedList', { list })}
          </Txt>
          {children}
        </Column>
        <Icon name="chevron-forward" size={18} tone="inkHint" />
      </Row>
    </Card>
  );
}
