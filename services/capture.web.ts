import type { withPngOf as onPhones } from './capture';

const WIDTH = 1080;

// view-shot's own web version draws at the screen's density, which blurs a QR code on a desktop.
export const withPngOf: typeof onPhones = async (view, work) => {
  const { default: html2canvas } = await import('html2canvas');
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: WIDTH / element.offsetWidth, logging: false });
  await work(canvas.toDataURL('image/png'));
};
