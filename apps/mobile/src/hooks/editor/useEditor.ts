import type { LiveBill } from '@receipt-splitting/client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { billKeys, viewerHosts } from '@/api/bills';
import { createId } from '@/api/client';
import { checkedEdit, upgradedEdit } from '@/forms/checkedEdit';
import { createEditForm, type EditForm } from '@/forms/editForm';
import { FieldFocus } from '@/forms/fieldFocus';
import { freshEdit, type StoredEdit } from '@/forms/storedEdit';
import { openCopies, takeCopy } from '@/store/editCopy';
import { createEditSync, type EditSync } from '@/store/editSync';
import { useSession } from '@/store/session';
import { editKey, readKept, unsavedPrefix, writeKept } from '@/store/unsavedEdits';
import { useTypingLocale } from './useTypingLocale';

/** One visit to Edit items. It never changes, so passing it around renders nothing. */
export interface Editor {
  shareCode: string;
  live: LiveBill;
  form: EditForm;
  sync: EditSync;
  focus: FieldFocus;
  /** The visit began with typing that an earlier one left unsaved. */
  resumed: boolean;
  /** It began on a draft, so saving leads on to the QR code. */
  fromDraft: boolean;
}

async function readEdit(
  userId: string,
  shareCode: string,
  live: LiveBill,
  locale: string,
): Promise<StoredEdit | null> {
  const key = editKey(userId, shareCode);
  const stored = await readKept(key);
  // Setting up the checks takes a while, and most open bills have nothing stored.
  const kept = stored ? checkedEdit(stored) : null;
  const { bill } = live.getState();
  if (kept || !bill || !viewerHosts(bill)) return kept;

  const olderKey = unsavedPrefix(userId) + bill.id;
  const older = await readKept(olderKey);
  const edit = (older ? upgradedEdit(older, bill, locale) : null) ?? freshEdit(bill, locale);
  if (older) await writeKept(key, JSON.stringify(edit)).then(() => writeKept(olderKey, null));
  return edit;
}

/**
 * Opens the device's copy of the bill, or else the bill itself once it has loaded. It gives
 * undefined while the device is being read, and null while there is neither.
 */
export function useEditor(shareCode: string, live: LiveBill): Editor | null | undefined {
  const locale = useTypingLocale();
  const queryClient = useQueryClient();
  const loaded = useSyncExternalStore(live.subscribe, () => live.getState().bill !== null);
  const [editor, setEditor] = useState<Editor | null>();
  const opened = Boolean(editor);
  const [userId] = useState(() => useSession.getState().user?.id ?? '');

  useEffect(() => {
    const key = editKey(userId, shareCode);
    openCopies.add(key);
    return () => void openCopies.delete(key);
  }, [shareCode, userId]);

  useEffect(() => {
    if (opened) return;
    let wanted = true;
    void readEdit(userId, shareCode, live, locale).then((edit) => {
      if (!wanted) return;
      if (!edit) return setEditor(null);
      const form = createEditForm(edit.values, locale, createId);
      setEditor({
        shareCode,
        live,
        form,
        sync: createEditSync(live, form, edit, takeCopy(editKey(userId, shareCode))),
        focus: new FieldFocus(form.leave),
        resumed: edit.unsaved,
        fromDraft: (live.getState().bill ?? edit.base).status === 'draft',
      });
    });
    return () => void (wanted = false);
  }, [live, loaded, locale, opened, shareCode, userId]);

  // Ahead of the children's effects: one of them adds a scan, which the sync must see as a change.
  useLayoutEffect(() => {
    const stop = editor?.sync.start();
    // The list shows a draft's title and total, which its last write may yet change.
    return () =>
      void stop?.().then(() => queryClient.invalidateQueries({ queryKey: billKeys.all }));
  }, [editor, queryClient]);

  return editor;
}
