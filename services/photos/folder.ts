import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from './types';

const directory = () => new Directory(Paths.document, 'photos');

function existing(name: string) {
  const file = new File(directory(), name);
  return file.exists ? file : undefined;
}

export const photoFolder: PhotoFolder = {
  async write(name, base64) {
    directory().create({ idempotent: true });
    await new File(directory(), name).write(base64, { encoding: 'base64' });
  },
  readBase64: async (name) => existing(name)?.base64(),
  uriOf: async (name) => existing(name)?.uri,
  remove: async (name) => existing(name)?.delete(),
  names: async () =>
    directory().exists
      ? directory()
          .list()
          .map(({ name }) => name)
      : [],
};
