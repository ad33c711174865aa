import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';
import { palettes } from '../theme/colors';

// Redraws assets/*.png. Usage: npx tsx scripts/drawIcons.ts
const { light, dark } = palettes;

/** A box with a heart for a bow, centred on a 100 square. The ribbon is a gap, so one ink is enough. */
const gift = (ink: string, scale: number) => `
  <g fill="${ink}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M50 37 C43 31 32 26 32 17.5 A9.5 9.5 0 0 1 50 13.5 A9.5 9.5 0 0 1 68 17.5 C68 26 57 31 50 37Z"/>
    <path d="M19 39 H46 V54 H19 a4 4 0 0 1 -4 -4 V43 a4 4 0 0 1 4 -4Z"/>
    <path d="M81 39 H54 V54 H81 a4 4 0 0 0 4 -4 V43 a4 4 0 0 0 -4 -4Z"/>
    <path d="M21 58 H46 V90 H28 a7 7 0 0 1 -7 -7Z"/>
    <path d="M79 58 H54 V90 H72 a7 7 0 0 0 7 -7Z"/>
  </g>`;
const ground = (corner: number) =>
  `<rect width="100" height="100" rx="${corner}" fill="${light.brand}"/>`;

const pictures = [
  { name: 'icon', pixels: 1024, shapes: ground(0) + gift(light.page, 0.72) },
  // Android crops this layer to its middle 61%.
  { name: 'adaptive-icon', pixels: 1024, shapes: gift(light.page, 0.52) },
  { name: 'notification-icon', pixels: 96, shapes: gift('#FFFFFF', 1.05) },
  { name: 'favicon', pixels: 96, shapes: ground(22) + gift(light.page, 0.82) },
  { name: 'splash-light', pixels: 640, shapes: gift(light.brand, 0.9) },
  { name: 'splash-dark', pixels: 640, shapes: gift(dark.brand, 0.9) },
];

async function draw() {
  const browser = await chromium.launch(launchOptions());
  for (const { name, pixels, shapes } of pictures) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
