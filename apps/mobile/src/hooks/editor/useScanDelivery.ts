import { parseReceipt, type RecognizedLine } from '@receipt-splitting/core';
import { api, createId } from '@/api/client';
import { usePhotoUpload } from '@/api/photo';

/** Resolves to false where the lines hold no items, and throws if the bill cannot be reached. */
export type DeliverScan = (lines: RecognizedLine[], photoUri: string) => Promise<boolean>;

/** Takes what was read from a photo into the bill. Edit items is the screen to show next. */
export function useScanDelivery(shareCode: string): DeliverScan {
  const upload = usePhotoUpload(shareCode);
  return async (lines, photoUri) => {
    const bill = await api.getBill(shareCode);
    const receipt = parseReceipt(lines, bill.currency);
    if (receipt.items.length === 0) return false;
    // A scan starts a bill. Reached again by its address, it must not replace items in use.
    if (bill.status !== 'draft') return true;
    const { taxCents, tipCents, serviceCents, discountCents } = receipt;
    await api.send(shareCode, {
      type: 'setContents',
      contents: {
        items: receipt.items.map((item) => ({ ...item, id: createId() })),
        taxCents,
        tipCents,
        serviceCents,
        discountCents,
        tipMode: bill.tipMode,
        receiptTotalCents: receipt.totalCents,
        contentsVersion: bill.contentsVersion,
      },
    });
    upload.mutate(photoUri);
    return true;
  };
}
