import { billKeys } from '@/api/bills';
import { createId } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { checkedEdit } from '@/forms/checkedEdit';
import { createEditForm } from '@/forms/editForm';
import { withHeldBill } from '@/hooks/useLiveBill';
import { keysUnder } from '@/store/deviceData';
import { openCopies, takeCopy } from '@/store/editCopy';
import { createEditSync } from '@/store/editSync';
import { useSession } from '@/store/session';
import { editKey, readKept } from '@/store/unsavedEdits';
import { onThisKeypad } from './useTypingLocale';

/** Sends what was typed into drafts and left on the device, by a visit to each that nobody sees. */
export async function sendWaitingDrafts(userId: string, locale: string): Promise<void> {
  const prefix = editKey(userId, '');
  for (const key of await keysUnder([prefix])) {
    const edit = checkedEdit(await readKept(key));
    if (useSession.getState().user?.id !== userId) return;
    if (!edit?.unsaved || edit.base.status !== 'draft' || openCopies.has(key)) continue;
    await withHeldBill(key.slice(prefix.length), async (live) => {
      const form = createEditForm(edit.values, onThisKeypad(locale), createId);
      const leave = createEditSync(live, form, edit, takeCopy(key)).start();
      await live.refresh();
      await leave();
    });
    void queryClient.invalidateQueries({ queryKey: billKeys.all });
  }
}
