import type { ReceiptDraft } from '@receipt-splitting/core';
import { create } from 'zustand';

export interface Scanned {
  shareCode: string;
  receipt: ReceiptDraft;
  photoUri: string;
}

/** The scan on its way from the Scan screen to the editor. */
export const useScanned = create<{ waiting: Scanned | null }>(() => ({ waiting: null }));
