import { LIMITS } from '@receipt-splitting/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { CheckIcon } from 'react-native-heroicons/outline';
import { Frame, IconButton, Txt } from '@/components/common';
import { ReceiptPhoto } from '@/components/scan/ReceiptPhoto';
import { cellKey, FieldFocus, firstInvalid } from '@/forms/fieldFocus';
import { useContentsEditor } from '@/hooks/editor/useContentsEditor';
import type { EditableBill } from '@/hooks/editor/useEditableBill';
import { useItemRows } from '@/hooks/editor/useItemRows';
import { useConnection } from '@/store/connection';
import { ChargeFields } from './ChargeFields';
import { CurrencyField } from './CurrencyField';
import { DeleteDraft } from './DeleteDraft';
import { InlineNotice } from './InlineNotice';
import { ItemTable } from './ItemTable';
import { SaveBar } from './SaveBar';
import { StaleSheet } from './StaleSheet';
import { TotalsCard } from './TotalsCard';

type Next = 'share' | 'bill';

interface ContentsEditorProps {
  source: EditableBill;
  onBack: () => void;
  onSaved: (next: Next) => void;
  /** Starts again from the server's bill. */
  onReload: () => void;
}

export function ContentsEditor({
  source,
  onBack,
  onSaved,
  onReload,
}: ContentsEditorProps): ReactElement {
  const { t } = useTranslation('editor');
  const { bill, unsaved } = source;
  const offline = useConnection((state) => state.offline);
  const editing = useContentsEditor(source);
  const { form, notation } = editing;
  const { rows, full, removeRow, removed, undoRemove } = useItemRows(form);
  const [focus] = useState(() => new FieldFocus());
  const [next, setNext] = useState<Next>('share');

  const onlyRowId = rows.length === 1 && bill.items.length === 0 ? rows[0]?.id : undefined;
  useEffect(() => {
    if (onlyRowId) focus.moveTo(cellKey(onlyRowId, 'name'));
  }, [focus, onlyRowId]);

  const submit = (destination: Next, overwrite = false) => {
    setNext(destination);
    void form.handleSubmit(
      (contents) => {
        Keyboard.dismiss();
        editing.save(contents, { overwrite, onSaved: () => onSaved(destination) });
      },
      (errors) => {
        const field = firstInvalid(errors, rows);
        if (field) focus.moveTo(field.key, field.rowIndex);
      },
    )();
  };
  const startOver = () => void editing.discard().then(onReload);
  const removedClaimed = removed && bill.claims.some(({ itemId }) => itemId === removed.id);

  return (
    <Frame
      title={t('items.heading')}
      subtitle={bill.title}
      onBack={onBack}
      actions={
        <>
          <ReceiptPhoto bill={bill} />
          {bill.status === 'open' && (
            <IconButton
              label={t('save.only')}
              icon={CheckIcon}
              disabled={offline || editing.saving}
              onPress={() => submit('bill')}
            />
          )}
        </>
      }
      footer={
        <>
          {removed && (
            <InlineNotice
              message={t(removedClaimed ? 'items.removedClaimed' : 'items.removed', {
                name: removed.name.trim() || t('items.unnamed'),
              })}
              actionLabel={t('items.undo')}
              onAction={undoRemove}
            />
          )}
          <SaveBar
            editing={editing}
            receiptTotalCents={bill.receiptTotalCents}
            disabled={offline}
            onSave={() => submit('share')}
          />
        </>
      }
    >
      <ItemTable
        control={form.control}
        focus={focus}
        notation={notation}
        rows={rows}
        onRemove={removeRow}
        above={
          unsaved && (
            <InlineNotice
              className="mx-4 mt-4"
              message={t('save.restored')}
              actionLabel={t('save.discard')}
              onAction={startOver}
            />
          )
        }
        below={
          <View className="gap-4 px-4 pb-6">
            <Txt variant="caption" tone="muted">
              {full ? t('items.full', { limit: LIMITS.items }) : t('items.priceHelp')}
            </Txt>
            <ChargeFields form={form} focus={focus} notation={notation} />
            <TotalsCard
              form={form}
              notation={notation}
              receiptTotalCents={bill.receiptTotalCents}
            />
            {bill.status === 'draft' && (
              <>
                <CurrencyField value={notation.currency} onChange={editing.setCurrency} />
                <DeleteDraft
                  shareCode={bill.shareCode}
                  disabled={offline}
                  onDeleted={() => void editing.discard().then(onBack)}
                />
              </>
            )}
          </View>
        }
      />
      <StaleSheet
        visible={editing.stale}
        onKeepMine={() => submit(next, true)}
        onLoadTheirs={startOver}
        onClose={editing.dismissFailure}
      />
    </Frame>
  );
}
