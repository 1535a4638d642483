import { amountText, currencySign } from '@receipt-splitting/core';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/common';
import type { BillField } from '@/forms/contents';
import type { Editor } from '@/hooks/editor/useEditor';
import { useProblem } from '@/hooks/editor/useProblem';
import { useTypingLocale } from '@/hooks/editor/useTypingLocale';
import { useLocale } from '@/hooks/useLocale';
import { bindField, goOnTo, NEXT_KEY } from './fieldProps';

interface BillFieldInputProps {
  editor: Editor;
  name: BillField;
  next?: BillField;
  hint?: string;
  className?: string;
}

/** One of the fields that belong to the whole bill. */
export function BillFieldInput(props: BillFieldInputProps): ReactElement {
  const { editor, name, next, hint, className } = props;
  const { form } = editor;
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const [value, currency] = useWatch({ control: form.control, name: [name, 'currency'] });
  const bound = bindField(editor, name);
  const zero = amountText(0, currency, useTypingLocale());
  const money = name === 'receiptTotal' ? undefined : zero;
  const percent = name === 'tipPercent';
  return (
    <TextField
      {...bound}
      {...NEXT_KEY}
      {...(name !== 'title' && {
        inputMode: 'decimal',
        prefix: percent ? '%' : currencySign(currency, locale),
        placeholder: percent ? '0' : money,
      })}
      label={t(`fields.${name}`)}
      value={value}
      error={useProblem(form, name)}
      hint={hint}
      returnKeyType={next ? 'next' : 'done'}
      onSubmitEditing={() => (next ? goOnTo(editor, next) : Keyboard.dismiss())}
      className={className}
    />
  );
}
