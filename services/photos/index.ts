import { newId } from '../ids';
import { photoFolder } from './folder';

const { write, ...reading } = photoFolder;

export const photos = {
  ...reading,
  /** Stores a JPEG under a new name of our own, and returns that name. */
  async addBase64(base64: string): Promise<string> {
    const name = `${newId()}.jpg`;
    await write(name, base64);
    return name;
  },
};
