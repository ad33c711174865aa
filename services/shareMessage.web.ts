import type { shareMessage as onPhones } from './shareMessage';

async function share(text: string) {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false;
    throw error;
  }
}

export const shareMessage: typeof onPhones = 'share' in navigator ? share : undefined;
