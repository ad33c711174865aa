import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { parsePix } from 'pix-utils';
import { encodeShareLink, readLink } from '../../domain/share';
import { readQr } from '../support/qr';
import { serve } from '../support/server';
import { listWith } from '../support/viewer';
import { eventually, withBrowser, type Engine } from './webDriver';

// Usage: npm run test:webkit, or npm run test:firefox. See docs/hosting.md.

const ENGINES: Record<string, Engine> = {
  webkit: {
    command: (port) => ['xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${port}`],
    capabilities: {},
    install: 'Install webkit2gtk-driver, xvfb and xauth.',
  },
  firefox: {
    command: (port) => ['geckodriver', `--port=${port}`, '--websocket-port=0'],
    capabilities: { 'moz:firefoxOptions': { args: ['-headless'] } },
    install: 'Put firefox and geckodriver on the PATH.',
  },
};

const input = listWith([
  { name: 'Bola', price: 4990, priority: 'high' },
  { name: 'Geladeira', groupGoal: 300000, shareAmount: 20000 },
]);

async function giveTwoGifts(browser, url: string) {
  const expectText = (css: string, pattern: RegExp) =>
    eventually(async () => assert.match(await browser.text(css), pattern));
  const expectNoSheet = () =>
    eventually(async () =>
      assert.equal(await browser.run('return !document.querySelector("dialog")'), true),
    );

  await browser.open(url);
  await expectText('.gifts', /Bola.*49[.,]90.*Geladeira/);
  await browser.click('[aria-label$=": Bola"]');
  await browser.type('dialog [autocomplete=name]', 'Tia Lúcia');
  await browser.click('dialog .sheet-actions [type=button]');
  await expectNoSheet();

  await browser.click('.gift [aria-label$=": Geladeira"]');
  await browser.click('dialog .stepper button:last-child');
  await browser.reload();
  await expectText('dialog .selectable', /5406400\.00/);
  const code = await browser.text('dialog .selectable');
  assert.equal(parsePix(code).pixKey, input.list.pixKey);
  await browser.run('document.querySelector("dialog summary")?.click()');
  await eventually(async () => {
    await browser.run('document.querySelector("dialog .qr").scrollIntoView()');
    assert.equal(readQr(await browser.screenshot()), code);
  });

  await browser.click('dialog .sheet-actions > button');
  await expectText('dialog .selectable', /Tia Lúcia/);
  const { choices } = readLink(await browser.text('dialog .selectable')).value;
  assert.deepEqual(
    choices.items.map(({ gift, quantity, amount }) => [gift.name, quantity ?? amount]),
    [
      ['Bola', 1],
      ['Geladeira', 40000],
    ],
  );
  const outcome = await browser.text('dialog h2');

  await browser.back();
  await expectNoSheet();
  await browser.reload();
  await expectText('.mine', /Bola.*Geladeira/);
  console.log(`${browser.name}: chose two gifts, read the Pix code and the reply ("${outcome}").`);
}

async function main() {
  const engine = ENGINES[process.argv[2]];
  assert.ok(engine, `Name an engine: ${Object.keys(ENGINES).join(' or ')}.`);
  execSync('npx tsx scripts/buildViewer.ts', { stdio: 'inherit' });
  const server = await serve('public/viewer');
  const { url } = encodeShareLink(input, server.url);
  await withBrowser(engine, (browser) => giveTwoGifts(browser, url)).finally(server.close);
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
