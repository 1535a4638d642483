import { parseReceipt, type RecognizedLine } from '@receipt-splitting/core';
import { api } from '@/api/client';
import { checkedEdit } from '@/forms/checkedEdit';
import { useScanned } from '@/store/scans';
import { useSession } from '@/store/session';
import { editKey, readKept } from '@/store/unsavedEdits';

/** Resolves to false where the lines hold no items, and throws if the bill cannot be reached. */
export type DeliverScan = (lines: RecognizedLine[], photoUri: string) => Promise<boolean>;

/** Hands what was read from a photo to Edit items, which is the screen to show next. */
export function useScanDelivery(shareCode: string): DeliverScan {
  const userId = useSession(({ user }) => user?.id ?? '');
  return async (lines, photoUri) => {
    const kept = checkedEdit(await readKept(editKey(userId, shareCode)));
    const { currency } = kept?.values ?? (await api.getBill(shareCode));
    const receipt = parseReceipt(lines, currency);
    if (receipt.items.length === 0) return false;
    useScanned.setState({ waiting: { shareCode, receipt, photoUri } });
    return true;
  };
}
