import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useLastBill } from '@/hooks/editor/useLastBill';

interface HandleFieldProps extends Omit<TextFieldProps, 'label'> {
  shareCode: string;
  onTakeLast: (handle: string) => void;
}

/** A bill's payment handle. While it is empty, the last bill's is one tap away. */
export function HandleField({ shareCode, onTakeLast, ...field }: HandleFieldProps): ReactElement {
  const { t } = useTranslation(['bill', 'editor']);
  const last = useLastBill(shareCode, !field.value && field.editable !== false)?.payHandle;
  return (
    <>
      <TextField
        {...field}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        label={t('share.handle')}
        placeholder={t('share.handleExample')}
      />
      {last ? (
        <PillButton
          variant="plain"
          label={t('editor:handle.last', { handle: last })}
          onPress={() => onTakeLast(last)}
        />
      ) : null}
    </>
  );
}
