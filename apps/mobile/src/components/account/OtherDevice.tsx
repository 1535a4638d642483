import type { SignInCode } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DevicePhoneMobileIcon } from 'react-native-heroicons/outline';
import { useApproval, useCodeState, useNewCode, withdrawCode } from '@/api/otherDevice';
import { QrTile } from '@/components/bill/QrTile';
import { PillButton, Sheet, TextField, Txt } from '@/components/common';
import { useErrorText } from '@/hooks/useErrorText';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toast';
import { ErrorLine } from './ErrorLine';

interface CodeSheetProps {
  code: SignInCode;
  onRenew: () => void;
  onDone: () => void;
}

function Approval({ onApproved }: { onApproved: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const [typed, setTyped] = useState('');
  const approval = useApproval();
  const problem = useErrorText(approval.error);
  const complete = /^\d{3}$/.test(typed);
  function submit(): void {
    if (complete) approval.mutate(typed, { onSuccess: onApproved });
  }
  return (
    <>
      <Txt>{t('code.asked')}</Txt>
      <TextField
        label={t('code.number')}
        error={approval.variables === typed ? problem : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="numeric"
        maxLength={3}
      />
      <PillButton
        label={t('code.approve')}
        disabled={!complete}
        loading={approval.isPending}
        onPress={submit}
      />
    </>
  );
}

function CodeSheet({ code, onRenew, onDone }: CodeSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const state = useCodeState(code);
  function close(): void {
    withdrawCode();
    onDone();
  }
  function approved(): void {
    showToast(t('code.approved'));
    onDone();
  }
  return (
    <Sheet visible title={t('code.show')} icon={DevicePhoneMobileIcon} onClose={close}>
      {state === 'shown' && (
        <>
          <QrTile url={code.url} label={t('code.qr')} />
          <Txt selectable variant="title" className="text-center">
            {code.code}
          </Txt>
          <Txt variant="small" tone="muted" className="text-center">
            {t('code.howToUse')}
          </Txt>
        </>
      )}
      {(state === 'asked' || state === 'approved') && <Approval onApproved={approved} />}
      {state === 'none' && (
        <>
          <Txt>{t('code.over')}</Txt>
          <PillButton label={t('code.renew')} onPress={onRenew} />
        </>
      )}
    </Sheet>
  );
}

export function OtherDevice(): ReactElement {
  const { t } = useTranslation('account');
  const offline = useConnection((state) => state.offline);
  const { data, error, isPending, mutate, reset } = useNewCode();
  return (
    <>
      <PillButton
        variant="outline"
        icon={DevicePhoneMobileIcon}
        label={t('code.show')}
        disabled={offline}
        loading={isPending}
        onPress={mutate}
      />
      <ErrorLine error={error} />
      {data && <CodeSheet code={data} onRenew={mutate} onDone={reset} />}
    </>
  );
}
