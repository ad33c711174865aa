import type * as Phone from './secrets';

/** A browser has no keychain. */
export const secrets: typeof Phone.secrets = {
  read: async (key) => localStorage.getItem(`secret.${key}`),
  write: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
