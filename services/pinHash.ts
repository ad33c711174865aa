import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { newId } from './ids';

export type HashedPin = { salt: string; pinHash: string };

/** SHA-256 as 64 hex digits. */
export const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

const saltedHash = (pin: string, salt: string) => sha256(`${salt}:${pin}`);

/** Hashes a PIN that is being set, with a new random salt. */
export async function hashNewPin(pin: string): Promise<HashedPin> {
  const salt = newId();
  return { salt, pinHash: await saltedHash(pin, salt) };
}

export const isRightPin = async (pin: string, { salt, pinHash }: HashedPin) =>
  (await saltedHash(pin, salt)) === pinHash;
