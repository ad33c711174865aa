import { createHash, randomFillSync, randomUUID } from 'node:crypto';

/** expo-crypto on Node: `jest.mock('expo-crypto', () => require('@/testing/nodeCrypto'))`. */
module.exports = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  getRandomValues: (words) => randomFillSync(words),
  randomUUID,
};
