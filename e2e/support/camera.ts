import { writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { raw, toBuffer } from 'bwip-js/node';
import { PNG } from 'pngjs';
import { launchOptions } from './browser';

/** A symbol by its bwip-js name, such as `ean13`, `gs1-128` or `qrcode`. */
export type Printed = { symbol: string; text: string };

const [WIDTH, HEIGHT] = [960, 720];
const PAPER = 215;
const INK = 30;

async function print({ symbol, text }: Printed, room: number): Promise<PNG> {
  const isSquare = /qr|matrix/.test(symbol);
  const draw = async (scale: number) =>
    PNG.sync.read(
      await toBuffer({
        bcid: symbol,
        text,
        scale,
        backgroundcolor: 'ffffff',
        ...(isSquare ? {} : { height: 14 }),
        ...(symbol === 'qrcode' ? { eclevel: 'L' } : {}),
      }),
    );
  const small = await draw(1);
  const fit = Math.min((0.85 * WIDTH) / small.width, (0.92 * room) / small.height, 4);
  return draw(Math.max(Math.floor(fit), 1));
}

/** The symbols are stacked from top to bottom. */
async function greyFrame(symbols: Printed[]): Promise<Buffer> {
  const frame = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  const room = HEIGHT / symbols.length;
  for (const [index, printed] of symbols.entries()) {
    const { width, height, data } = await print(printed, room);
    const left = Math.round((WIDTH - width) / 2);
    const top = Math.round(index * room + (room - height) / 2);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (data[4 * (y * width + x)] === 0) frame[(top + y) * WIDTH + left + x] = INK;
      }
    }
  }
  return frame;
}

/** A PNG file, as if photographed. */
export async function photograph(...symbols: Printed[]): Promise<Buffer> {
  const png = Object.assign(new PNG(), {
    width: WIDTH,
    height: HEIGHT,
    data: await greyFrame(symbols),
  });
  return PNG.sync.write(png, { colorType: 0, inputColorType: 0, inputHasAlpha: false });
}

/** `bar` is the pixels across the narrowest bar. `blur` and `ink`, which widens every bar, are per cent of it. */
type Look = { bar: number; blur: number; degrees: number; ink: number };

/** A twelve-megapixel JPEG of an EAN-13 on grey paper. */
export async function drawPhoto(page: Page, text: string, look: Look): Promise<Buffer> {
  // The widths of bars and spaces in turn.
  const widths = raw('ean13', text, {}).flatMap((part) => ('sbs' in part ? part.sbs : []));
  const jpeg = await page.evaluate(
    ({ widths, bar, blur, degrees, ink }) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 4000,
        height: 3000,
      });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('No canvas.');
      context.fillStyle = '#b8b4ac';
      context.fillRect(0, 0, 4000, 3000);
      context.translate(1900, 1400);
      context.rotate((degrees * Math.PI) / 180);
      context.filter = `blur(${(bar * blur) / 100}px)`;
      let left = -47;
      for (const [index, width] of widths.entries()) {
        if (index % 2 === 0) {
          context.rect((left - ink / 200) * bar, -25 * bar, (width + ink / 100) * bar, 50 * bar);
        }
        left += width;
      }
      context.fillStyle = '#303030';
      context.fill();
      return canvas.toDataURL('image/jpeg', 0.8).split(',')[1] ?? '';
    },
    { widths, ...look },
  );
  return Buffer.from(jpeg, 'base64');
}

/** Writes the video that the fake camera loops. Chromium reads it anew each time the camera starts. */
export async function film(path: string, symbols: Printed[]) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  writeFileSync(path, Buffer.concat([Buffer.from(header), await greyFrame(symbols), noColour]));
}

export const withFakeCamera = (path: string) =>
  launchOptions('--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`);

/**
 * Feeds the camera from a canvas, since a looping file cannot wait for the test. Call it before
 * opening the app; the result changes what is in view.
 */
export async function handHeldCamera(page: Page) {
  await page.addInitScript(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const view = new Image();
      Object.assign(window, { view });
      setInterval(() => {
        const context = canvas.getContext('2d');
        context?.fillRect(0, 0, 1, 1);
        if (view.complete) context?.drawImage(view, 0, 0);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [WIDTH, HEIGHT],
  );
  return async (...symbols: Printed[]) => {
    const picture = (await photograph(...symbols)).toString('base64');
    await page.evaluate(`view.src = 'data:image/png;base64,${picture}'; view.decode()`);
  };
}

/** Picks `file` in the scanner's gallery. */
export async function pickPicture(page: Page, file: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string' ? file : { name: 'photo.png', mimeType: 'image/png', buffer: file },
  );
}
