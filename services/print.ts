import { printAsync } from 'expo-print';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
