import { spawnSync } from 'node:child_process';

/** Asks the real configuration for the app's root module, as a bundle's first step does. */
function bundle(platform, dev, viewerUrl = '') {
  const script = `require('./metro.config').then(({ resolver }) =>
    resolver.resolveRequest({ dev: ${dev}, resolveRequest() {} }, '@/app/App', '${platform}'))`;
  const env = { ...process.env, EXPO_PUBLIC_VIEWER_URL: viewerUrl };
  return spawnSync(process.execPath, ['-e', script], { env, encoding: 'utf8' });
}

test.each([
  ['android', ''],
  ['ios', 'listas.example'],
])('a release for %s with the viewer address "%s" fails and says why', (platform, viewerUrl) => {
  const { status, stderr } = bundle(platform, false, viewerUrl);
  expect(status).toBe(1);
  expect(stderr).toContain('needs EXPO_PUBLIC_VIEWER_URL');
});

test('development and the web build need no address', () => {
  expect(bundle('ios', true).status).toBe(0);
  expect(bundle('web', false).status).toBe(0);
});
