import { chromium } from '@playwright/test';
import { babyShower } from '../bench/babyShower';
import { stateWith } from '../bench/webApp';
import { encodeShareLink } from '../domain/share';
import { launchOptions } from '../e2e/support/browser';
import { seedState } from '../e2e/support/seed';
import { serve } from '../e2e/support/server';
import { EMPTY_STATE } from '../store/persistence/format';

// Draws the README's pictures from dist/.
async function main() {
  const server = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({
    baseURL: server.url,
    viewport,
    locale: 'pt-BR',
    deviceScaleFactor: 1.5,
  });
  const press = (name: RegExp) => page.getByRole('button', { name }).click();
  async function shoot(name: string) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  const sample = babyShower();
  await seedState(page, { ...stateWith(sample), device: EMPTY_STATE.device });
  await page.goto('./');
  await press(/Chá da Helena/);
  await shoot('list');
  await press(/Compartilhar/);
  await page.waitForTimeout(1000);
  await page.getByRole('tab', { name: 'Imagem' }).click();
  await shoot('share');
  await press(/Fechar/);
  await press(/Quem dá o quê/);
  await shoot('givers');
  await press(/Voltar/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await press(/^Vaquinhas/);
  await shoot('payments');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto(encodeShareLink(sample, `${server.url}viewer/`).url);
  await shoot('viewer');

  await browser.close();
  server.close();
}

void main();
