import { formatAmount } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton, StatusChip, Txt } from '@/components/common';
import { mismatchOf } from '@/forms/contents';
import type { ContentsEditing } from '@/hooks/editor/useContentsEditor';
import { useTotals } from '@/hooks/editor/useTotals';

interface SaveBarProps {
  editing: ContentsEditing;
  receiptTotalCents: number | null;
  disabled: boolean;
  onSave: () => void;
}

/** One line high when all is well, to leave the rows room above an open keyboard. */
export function SaveBar({
  editing,
  receiptTotalCents,
  disabled,
  onSave,
}: SaveBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const { form, notation, saving, failure } = editing;
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const totals = useTotals(form, notation);
  const mismatch = mismatchOf(totals, receiptTotalCents);
  const show = (cents: number) => formatAmount(cents, notation.currency, notation.locale);
  const problem = isSubmitted && Object.keys(errors).length > 0 ? t('save.check') : failure;

  return (
    <>
      {problem && (
        <Txt role="alert" variant="small" tone="danger">
          {problem}
        </Txt>
      )}
      {mismatch && (
        <StatusChip
          tone="warning"
          label={t(`totals.${mismatch.kind}`, { amount: show(mismatch.cents) })}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <View accessible className="grow">
          <Txt variant="caption" tone="muted">
            {t('totals.total')}
          </Txt>
          <Txt testID="editor-total" variant="title">
            {show(totals.totalCents)}
          </Txt>
        </View>
        <PillButton
          label={t('save.share')}
          loading={saving}
          disabled={disabled}
          onPress={onSave}
          className="grow"
        />
      </View>
    </>
  );
}
