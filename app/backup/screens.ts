import { Backup } from './Backup';

export const backupScreens = {
  Backup: () => Backup,
};
