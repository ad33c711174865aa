import type { printHtml as onPhones } from './print';

let frame: HTMLIFrameElement | undefined;

// expo-print's web version ignores the HTML and prints the app's own page.
export const printHtml: typeof onPhones = async (html) => {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame = page;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
  return true;
};
