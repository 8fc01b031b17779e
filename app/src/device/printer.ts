import { printAsync } from 'expo-print';

const MARGIN_PT = 36;
/** For iOS. Android takes its margins from the document's `@page` rule. */
const MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

/** iOS rejects with this code when the user closes the dialog without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
