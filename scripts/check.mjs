import { findChromium } from './chromium.mjs';
import { installDependencies, run } from './run.mjs';

installDependencies();
run('npm run lint');
run('npm run typecheck');
run('npx knip');
run('npx jest');

// A reserved name that nobody can own: these bundles are only checked.
run('npx expo export --platform android --platform ios --no-bytecode --output-dir build/native', {
  EXPO_PUBLIC_VIEWER_URL: 'https://viewer.invalid/',
});
run('node scripts/checkBundles.mjs');

run('npm run build');
if (!findChromium()) run('npx playwright install chromium');
run('npx playwright test');
