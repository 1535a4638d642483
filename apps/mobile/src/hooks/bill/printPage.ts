import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS rejects when the dialog is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
