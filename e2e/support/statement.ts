import type { Page } from '@playwright/test';
import { formatAmount } from '../../domain/money';

// The benchmark uses these too, and is type-checked, so they do without ./app.

const FIRST = 'Ana Bruno Carla Davi Érica Fábio Gustavo Helena Igor João Lúcia Marta'.split(' ');
const MIDDLE = 'Alves Barros Cunha Dias Freitas Gomes Lins Moura Neves Prado'.split(' ');
const LAST = 'Quintela Reis Serpa Torres Uchoa Vidal Xavier Zanin Oliva Peixoto'.split(' ');

/** 1,200 different names, with only twelve first names among them. */
export const nameOf = (index: number) =>
  [FIRST[index % 12], MIDDLE[Math.floor(index / 12) % 10], LAST[Math.floor(index / 120) % 10]].join(
    ' ',
  );

export type Transfer = { name: string; amount: number };

/** A CSV of transfers on 5 January 2027. A negative amount goes out. */
export const statementOf = (transfers: Transfer[]) =>
  [
    'Data;Histórico;Descrição;Valor',
    ...transfers.map(
      ({ name, amount }) =>
        `05/01/2027;Pix ${amount < 0 ? 'enviado' : 'recebido'};${name};${formatAmount(amount, 'pt-BR')}`,
    ),
  ].join('\n');

export async function chooseStatement(page: Page, text: string, label = 'Choose the file') {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (
    await choosing
  ).setFiles({ name: 'extrato', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
