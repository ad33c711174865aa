import type { capturePng as onPhones } from './capture';

const WIDTH = 1080;

// view-shot's own web version draws at the screen's density, which blurs a QR code on a desktop.
export const capturePng: typeof onPhones = async (view) => {
  const { default: html2canvas } = await import('html2canvas');
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: WIDTH / element.offsetWidth, logging: false });
  return canvas.toDataURL('image/png');
};
