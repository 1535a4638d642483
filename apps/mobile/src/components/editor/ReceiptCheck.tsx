import { formatAmount } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { StatusChip } from '@/components/common';
import { setFields } from '@/forms/edits';
import { mismatchOf } from '@/forms/readContents';
import type { Editor } from '@/hooks/editor/useEditor';
import { useLocale } from '@/hooks/useLocale';
import { InlineNotice } from './InlineNotice';

/** How the typed bill stands against the scanned receipt. A tap goes to what needs looking at. */
export function ReceiptCheck({ editor: { form, focus } }: { editor: Editor }): ReactElement | null {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const { kind, cents, currency, doubtfulRows, scan } = useStore(
    form.view,
    useShallow(({ reading, doubtfulRows }) => {
      const { scan, receiptTotal, currency } = form.values();
      const known = scan === 'noTotal' && receiptTotal.trim() ? 'read' : scan;
      return { ...mismatchOf(reading), currency, doubtfulRows, scan: known };
    }),
  );

  const doubts = [
    (kind === 'over' || kind === 'under') &&
      t(`totals.${kind}`, { amount: formatAmount(cents ?? 0, currency, locale) }),
    scan === 'noTotal' && t('scanned.noTotal'),
    doubtfulRows > 0 && t('scanned.checkRows', { count: doubtfulRows }),
  ].filter((doubt) => doubt !== false);
  if (doubts.length === 0) {
    if (scan === 'guessed') {
      return (
        <InlineNotice
          message={t('scanned.guessed')}
          actionLabel={t('scanned.checked')}
          onAction={() => form.change(setFields({ scan: 'read' }))}
        />
      );
    }
    return kind ? <StatusChip tone="accent" label={t('totals.plusTip')} /> : null;
  }

  function look(): void {
    const row = form.values().items.find(({ doubtful }) => doubtful);
    if (row) focus.showRow(row.id);
    else focus.moveTo('receiptTotal');
  }
  return (
    <Pressable
      role="button"
      onPress={look}
      className="-my-2.5 min-h-11 flex-row flex-wrap items-center gap-1 py-2.5 active:opacity-70"
    >
      {doubts.map((label) => (
        <StatusChip key={label} tone="warning" label={label} />
      ))}
    </Pressable>
  );
}
