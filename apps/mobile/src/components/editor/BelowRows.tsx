import { LIMITS } from '@receipt-splitting/core';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraIcon } from 'react-native-heroicons/outline';
import { useStore } from 'zustand';
import { PillButton, Txt } from '@/components/common';
import type { Editor } from '@/hooks/editor/useEditor';
import { AdjustmentList } from './AdjustmentList';
import { BillFieldInput } from './BillFieldInput';
import { ChargeFields } from './ChargeFields';
import { CurrencyField } from './CurrencyField';
import { DeleteDraft } from './DeleteDraft';
import { TotalsCard } from './TotalsCard';

interface BelowRowsProps {
  editor: Editor;
  onAdjust: (adjustmentId: string) => void;
  onScan: () => void;
  onDeleted: () => void;
}

/** All of the editor that follows the item rows. */
export const BelowRows = memo(function BelowRows(props: BelowRowsProps): ReactElement {
  const { editor, onAdjust, onScan, onDeleted } = props;
  const { form, sync, live } = editor;
  const { t } = useTranslation('editor');
  const [currency, scan] = useWatch({ control: form.control, name: ['currency', 'scan'] });
  const draft = useStore(sync.state, ({ status }) => status === 'draft');
  const rows = useStore(form.view, ({ reading: { contents } }) => {
    if (contents.items.length === 0) return 'none';
    return contents.items.length < LIMITS.items ? 'some' : 'full';
  });

  return (
    <View className="gap-4 px-4 pb-6 pt-2">
      <View>
        <Txt variant="caption" tone="muted">
          {rows === 'full' ? t('items.full', { limit: LIMITS.items }) : t('items.priceHelp')}
        </Txt>
        {rows !== 'full' && (
          <PillButton
            variant="plain"
            icon={CameraIcon}
            label={t(rows === 'none' ? 'newBill.scan' : 'scanned.more')}
            className="-ml-3 self-start"
            onPress={onScan}
          />
        )}
      </View>
      <AdjustmentList form={form} onOpen={onAdjust} />
      <ChargeFields editor={editor} onAdjust={onAdjust} />
      <TotalsCard form={form} />
      {scan !== 'none' && (
        <BillFieldInput editor={editor} name="receiptTotal" hint={t('totals.receiptHint')} />
      )}
      <BillFieldInput editor={editor} name="title" />
      {draft && (
        <>
          <CurrencyField value={currency} onChange={form.setCurrency} />
          <DeleteDraft live={live} onDeleted={onDeleted} />
        </>
      )}
    </View>
  );
});
