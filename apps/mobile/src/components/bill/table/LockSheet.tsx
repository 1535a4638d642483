import { lockPrompt, type LockPrompt } from '@receipt-splitting/client/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LockClosedIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { readPayHandle } from '@/forms/payHandle';
import { useCommand } from '@/hooks/bill/useCommand';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { errorText } from '@/i18n';
import { Effects } from '../Effects';
import { HandleField } from '../paying/HandleField';
import { Refusal } from '../Refusal';

interface LockSheetProps {
  /** A lock was just refused, because the bill had changed. */
  moved: boolean;
  onClose: () => void;
}

/** Follows the bill while it is open, since someone may claim the rest in the meantime. */
export function LockSheet({ moved, onClose }: LockSheetProps): ReactElement {
  const { t } = useTranslation(['bill', 'refusal']);
  const { live, words } = useTable();
  const { bill, offline } = useTableView((view) => view);
  const { title, sentences, asksForHandle, effects, choices } = lockPrompt(bill, words);
  const { send, pending, error } = useCommand(live, onClose);
  const [handle, setHandle] = useState('');
  const [fault, setFault] = useState<string>();
  const [chosen, setChosen] = useState<string>();

  function lock({ label, command }: LockPrompt['choices'][number]): void {
    const reading = asksForHandle ? readPayHandle(handle) : null;
    if (reading?.ok === false) return setFault(errorText(reading));
    setChosen(label);
    void send({ ...command, payHandle: reading?.text });
  }

  return (
    <Sheet visible scrolls={false} icon={LockClosedIcon} title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="shrink"
        contentContainerClassName="gap-3"
      >
        <Refusal message={error ?? (moved && !chosen ? t('refusal:billMoved') : undefined)} />
        {sentences.length > 0 && (
          <Txt variant="small" tone="muted">
            {sentences.join(' ')}
          </Txt>
        )}
        {asksForHandle && (
          <HandleField
            shareCode={bill.shareCode}
            onTakeLast={setHandle}
            hint={t('live.handleHint')}
            error={fault}
            value={handle}
            onChangeText={(typed) => {
              setHandle(typed);
              setFault(undefined);
            }}
          />
        )}
        {effects.length > 0 && (
          <>
            <Txt variant="section">{t('live.ifSplit')}</Txt>
            <Effects lines={effects} />
          </>
        )}
      </ScrollView>
      {choices.map((choice, place) => (
        <PillButton
          key={choice.label}
          variant={place === 0 ? 'primary' : 'outline'}
          label={choice.label}
          loading={pending !== null && chosen === choice.label}
          disabled={offline || (pending !== null && chosen !== choice.label)}
          onPress={() => lock(choice)}
        />
      ))}
    </Sheet>
  );
}
