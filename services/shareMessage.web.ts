import type { shareMessage as onPhones } from './shareMessage';

async function share(text: string) {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!wasCancelled) throw error;
  }
}

export const shareMessage: typeof onPhones = 'share' in navigator ? share : undefined;
