import { printAsync } from 'expo-print';

const MARGIN = 40;
/** In points. iOS ignores the page's own `@page` rule, and defaults to US Letter with no margins. */
const A4 = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

/** Resolves to false if the user closed the dialog, which only iOS tells. */
export async function printHtml(html: string): Promise<boolean> {
  try {
    await printAsync({ html, ...A4 });
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}
