const plural = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What it takes to show a list. The viewer loads only these before the gifts show. */
export const list = {
  occasions: {
    birthday: 'Birthday',
    christmas: 'Christmas',
    wedding: 'Wedding',
    babyShower: 'Baby shower',
    housewarming: 'Housewarming',
    other: 'Wish list',
  },
  listOf: (owner: string) => `${owner}’s list`,
  asOf: (date: string) => `As of ${date}. Later changes need a new link.`,
  byPix: 'Give by Pix',
  omitted: {
    intro: 'This link was shortened to fit. Ask for the full list to see:',
    notes: 'notes',
    links: 'store links',
    gifts: (count: number) => plural(count, 'more gift'),
  },
  gifts: {
    count: (count: number) => plural(count, 'gift'),
    none: 'No gifts on this list yet. Ask for a new link later.',
    noMatch: 'No gift matches.',
    showAll: 'Show all gifts',
    search: 'Search gifts',
    category: 'Category',
    all: 'All',
    filters: 'Filters',
    upTo: (amount: string) => `Up to ${amount}`,
    groupOnly: 'Group gifts',
    sort: 'Sort',
    orders: { priority: 'Most wanted', cheapest: 'Lowest price', dearest: 'Highest price' },
  },
  gift: {
    priorities: { high: 'High priority', medium: 'Medium priority', low: 'Low priority' },
    taken: 'Taken',
    funded: 'Goal reached',
    yours: 'You’re giving this',
    stillWanted: (left: number, total: number) => `${left} of ${total} still wanted`,
    each: 'each',
    shares: (count: number, amount: string) => `${plural(count, 'share')} of ${amount}`,
    searchProduct: 'Search for this product',
    store: 'See at',
    give: 'I’ll give this',
    chipIn: 'Chip in',
    change: 'See or change',
    progress: 'Paid so far',
    paidOf: (paid: string, goal: string) => `${paid} of ${goal}`,
  },
};

export type ListTexts = typeof list;
