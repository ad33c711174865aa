import { device } from './device';
import type { FileLabel, Files } from './types';

export type { PickedFile } from './types';

export const { pickFile, sharedFile, clearCache } = device;

/** A name may hold a list's title, which must never choose a folder. */
const plainName = (name: string) =>
  name.replace(/[\u0000-\u001f/\\:*?"<>|%#]/g, '-').replace(/^\.+/, '');

export const shareFile: Files['shareFile'] = (file) =>
  device.shareFile({ ...file, name: plainName(file.name) });

export const shareWrittenFile: Files['shareWrittenFile'] = (file, write) =>
  device.shareWrittenFile({ ...file, name: plainName(file.name) }, write);

export const shareTextFile = ({ text, ...file }: FileLabel & { text: string }) =>
  shareWrittenFile(file, (append) => append(text));
