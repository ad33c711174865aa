import type { watchLinks as onPhones } from './linkSource';

export const watchLinks: typeof onPhones = (report) => {
  function takeFragment() {
    report(location.href);
    // Otherwise a reload would import it again.
    history.replaceState(null, '', location.pathname + location.search);
  }
  takeFragment();
  addEventListener('hashchange', takeFragment);
};
