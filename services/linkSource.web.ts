import type { watchArrivals as onPhones } from './linkSource';

export const watchArrivals: typeof onPhones = (report) => {
  function takeFragment() {
    report({ kind: 'link', text: location.href });
    // Otherwise a reload would import it again.
    history.replaceState(null, '', location.pathname + location.search);
  }
  takeFragment();
  addEventListener('hashchange', takeFragment);
  return async () => undefined;
};
