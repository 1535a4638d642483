import { checkText, LIMITS } from '@receipt-splitting/core';
import { useEffect } from 'react';
import { createId } from '@/api/client';
import { useAddPhoto } from '@/api/photo';
import { addReceipt, type AddedReceipt } from '@/forms/addReceipt';
import { isSuggestedTitle } from '@/forms/newBill';
import type { Phrase } from '@/forms/readContents';
import { useWords } from '@/hooks/useWords';
import { useScanned } from '@/store/scans';
import type { Editor } from './useEditor';

function report({ added, repeated }: AddedReceipt): Phrase {
  if (added === 0) return { sentence: 'editor.scanned.nothingNew' };
  const sentence = repeated > 0 ? 'editor.scanned.addedPastOverlap' : 'editor.scanned.added';
  return { sentence, values: { count: added } };
}

/** Adds a scan that has arrived to the form, and its photo to the bill. */
export function useScanIntake({ shareCode, live, form, focus }: Editor): void {
  const words = useWords();
  const waiting = useScanned((scans) => scans.waiting);
  const { mutate: addPhoto } = useAddPhoto(shareCode, live);

  useEffect(() => {
    if (waiting?.shareCode !== shareCode || useScanned.getState().waiting !== waiting) return;
    useScanned.setState({ waiting: null });
    const { reading } = form.current();
    const scan = addReceipt(form.values(), reading, waiting.receipt, createId);
    const atHand = reading.contents.items.length;
    form.change(
      () => scan.values,
      atHand > 0 ? { message: report(scan), revert: scan.revert } : undefined,
    );

    const createdAt = new Date(live.getState().bill?.createdAt ?? Date.now());
    const merchant = checkText(scan.merchant ?? '', LIMITS.title);
    if (merchant.ok && isSuggestedTitle(reading.title, createdAt, words)) {
      form.type('title', merchant.text);
    }
    addPhoto({ id: createId(), uri: waiting.photoUri });
    const firstNew = atHand > 0 && scan.values.items[atHand];
    if (firstNew) setTimeout(() => focus.showRow(firstNew.id));
  }, [addPhoto, focus, form, live, shareCode, waiting, words]);
}
