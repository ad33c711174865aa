import backup from './released/backup-1.json';

/** What release 1's backup and stored state hold, as today's records. */
export const release1Records = {
  ...backup.records,
  santas: backup.records.santas.map((santa) => ({ ...santa, drawnAmong: 3 })),
};
