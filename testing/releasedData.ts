import backup from './released/backup-1.json';

const tv = backup.records.gifts[1];

/** What release 1's backup and stored state hold, as today's records. */
export const release1Records = {
  ...backup.records,
  gifts: backup.records.gifts.map(({ taken, ...gift }) => gift),
  claims: [
    {
      id: tv.id,
      giftId: tv.id,
      quantity: 1,
      received: false,
      thanked: false,
      createdAt: tv.createdAt,
    },
  ],
  replies: [],
  santas: backup.records.santas.map((santa) => ({ ...santa, drawnAmong: 3 })),
};
