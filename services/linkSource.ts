import * as Linking from 'expo-linking';

/** Reports raw URLs: `Linking.parse` and React Navigation's linking both drop the fragment. */
export function watchLinks(report: (url: string) => void): void {
  void Linking.getInitialURL().then((url) => url && report(url));
  Linking.addEventListener('url', ({ url }) => report(url));
}
