import { currencySign, formatAmount, subtotalOf } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TagIcon } from 'react-native-heroicons/outline';
import { useStore } from 'zustand';
import { PillButton, Segments, Sheet, TextField, Txt } from '@/components/common';
import { adjustmentKey, type AdjustmentValues } from '@/forms/contents';
import type { EditForm } from '@/forms/editForm';
import { addAdjustment, applyToWholeBill, patchAdjustment, removeAdjustment } from '@/forms/edits';
import { priceText } from '@/forms/notation';
import { phraseText } from '@/forms/phraseText';
import { useLocale } from '@/hooks/useLocale';
import { ItemPicker } from './ItemPicker';

const KINDS = ['discount', 'tax', 'service'] as const;

interface AdjustmentSheetProps {
  form: EditForm;
  id: string;
  onClose: () => void;
}

/** Edits a discount or charge on some items. It types straight into the form, so nothing is lost. */
export function AdjustmentSheet({ form, id, onClose }: AdjustmentSheetProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const { reading, shown, adjustments } = useStore(form.view);
  const [tried, setTried] = useState(false);
  const typed = adjustments.find((one) => one.id === id);
  if (!typed) return null;

  const { contents, notation, problems } = reading;
  const problem = problems.get(adjustmentKey(id));
  const error = problem && (tried || shown.has(adjustmentKey(id))) && phraseText(problem);
  const chosen = contents.items.filter((item) => typed.itemIds.includes(item.id));
  const money = (cents: number): string => formatAmount(cents, notation.currency, locale);
  const patch = (fields: Partial<AdjustmentValues>) => form.change(patchAdjustment(id, fields));
  const untouched = !typed.amount.trim() && !typed.label.trim();

  function remove(): void {
    const name = typed!.label.trim() || t(`fields.${typed!.kind}`);
    const message = { sentence: 'editor.items.removed', values: { name } } as const;
    const undo = untouched ? undefined : { message, revert: addAdjustment(typed!) };
    form.change(removeAdjustment(id), undo);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('adjustment.title')}
      icon={TagIcon}
      onClose={untouched ? remove : onClose}
    >
      <Segments
        label={t('adjustment.kind')}
        value={typed.kind}
        onChange={(kind) => patch({ kind })}
        options={KINDS.map((value) => ({ value, label: t(`adjustment.kinds.${value}`) }))}
      />
      <ItemPicker
        items={contents.items}
        chosenIds={chosen.map((item) => item.id)}
        money={money}
        onChange={(itemIds) => patch({ itemIds })}
      />
      <View className="flex-row flex-wrap gap-3">
        <TextField
          label={t('adjustment.amount')}
          prefix={currencySign(notation.currency, locale)}
          inputMode="decimal"
          autoComplete="off"
          value={typed.amount}
          onChangeText={(amount) => patch({ amount })}
          className="min-w-32 flex-1"
        />
        <TextField
          label={t('adjustment.label')}
          placeholder={t(`adjustment.examples.${typed.kind}`)}
          autoComplete="off"
          value={typed.label}
          onChangeText={(label) => patch({ label })}
          className="min-w-32 flex-1"
        />
      </View>
      {typed.kind === 'discount' && chosen.length > 0 && (
        <PillButton
          variant="plain"
          label={t('adjustment.comp', { amount: money(subtotalOf(chosen)) })}
          className="-ml-3 self-start"
          onPress={() => patch({ amount: priceText(subtotalOf(chosen), notation) })}
        />
      )}
      {error ? (
        <Txt role="alert" variant="small" tone="danger">
          {error}
        </Txt>
      ) : null}
      <PillButton label={t('adjustment.done')} onPress={problem ? () => setTried(true) : onClose} />
      {!untouched && (
        <View className="flex-row flex-wrap justify-center">
          <PillButton
            variant="plain"
            label={t('adjustment.wholeBill')}
            onPress={() => {
              form.change(applyToWholeBill(id));
              onClose();
            }}
          />
          <PillButton variant="plain" label={t('adjustment.remove')} onPress={remove} />
        </View>
      )}
    </Sheet>
  );
}
