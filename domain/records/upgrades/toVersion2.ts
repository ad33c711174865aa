import { groupedBy, type RawRow, type Upgrade } from './data';

/** Release 1's undo could leave a list's counter behind its gifts' numbers. */
function withCounter(list: RawRow, gifts: RawRow[] = []): RawRow {
  const lastGiftNumber = gifts.reduce(
    (top, { number }) =>
      typeof number === 'number' && typeof top === 'number' && number > top ? number : top,
    list.lastGiftNumber,
  );
  return { ...list, lastGiftNumber };
}

/** A taken gift has one giver without a name. The claim borrows the gift's id, to stay pure. */
const claimOf = ({ id, createdAt }: RawRow) => ({
  id,
  giftId: id,
  quantity: 1,
  received: false,
  thanked: false,
  createdAt,
});

export const toVersion2: Upgrade = ({ tables, preferences }) => {
  const giftsByList = groupedBy(tables.gifts, 'listId');
  const groups = groupedBy(tables.participants, 'santaId');
  return {
    preferences,
    tables: {
      ...tables,
      lists: tables.lists?.map((list) => withCounter(list, giftsByList.get(list.id))),
      gifts: tables.gifts?.map(({ taken, ...gift }) => gift),
      claims: tables.gifts?.filter(({ taken }) => taken).map(claimOf),
      replies: [],
      santas: tables.santas?.map((santa) =>
        santa.state === 'drawn' ? { ...santa, drawnAmong: groups.get(santa.id)?.length } : santa,
      ),
    },
  };
};
