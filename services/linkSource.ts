import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

/** What another app handed to this one. A file without a `uri` could not be received. */
export type Arrival =
  { kind: 'link' | 'text'; text: string } | { kind: 'file'; uri: string | null };

type Report = (arrival: Arrival) => void;

/** The address with which expo-sharing announces a share. */
const SHARE_ADDRESS = /^\w+:\/\/expo-sharing/;

/** Not the "resolved" payloads: for those the library fetches a shared address, and copies a file. */
function takeShare(): Arrival | undefined {
  const [payload] = Platform.OS === 'android' ? getSharedPayloads() : [];
  if (!payload) return undefined;
  clearSharedPayloads();
  // A CSV file has the share type "text" too.
  const { value } = payload;
  return /^content:\/\/\S+$/.test(value)
    ? { kind: 'file', uri: value }
    : { kind: 'text', text: value };
}

function reportNews(url: string | null, report: Report) {
  const share = takeShare();
  if (share) report(share);
  // The library gives nothing for a file that is labelled as plain text.
  else if (url && SHARE_ADDRESS.test(url)) report({ kind: 'file', uri: null });
  if (url && !SHARE_ADDRESS.test(url)) report({ kind: 'link', text: url });
}

let lastLaunchUrl: string | null = null;

/**
 * Reports raw URLs: `Linking.parse` and React Navigation's linking both drop the fragment. Returns
 * a check to run whenever the screens mount, since Android starts a new activity, whose link comes
 * with no event, in JavaScript that is still running.
 */
export function watchArrivals(report: Report): () => Promise<void> {
  Linking.addEventListener('url', ({ url }) => reportNews(url, report));
  return async () => {
    const url = await Linking.getInitialURL();
    // A recreated activity repeats its old address.
    const isRepeat = url === lastLaunchUrl;
    lastLaunchUrl = url;
    reportNews(isRepeat ? null : url, report);
  };
}
