import type { BillCommand, LiveBill } from '@receipt-splitting/client';
import { checkText, LIMITS } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Sheet, TextField, type IconType } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { errorText } from '@/i18n';

interface NameSheetProps {
  live: LiveBill;
  icon: IconType;
  wording: { title: string; hint?: string; confirm: string };
  initial?: string;
  commandFor: (displayName: string) => BillCommand;
  onDone: () => void;
  onClose: () => void;
}

/** Asks for a person's name, to add them or to rename them. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { live, icon, wording, initial = '', commandFor, onDone, onClose } = props;
  const { t } = useTranslation('bill');
  const [name, setName] = useState(initial);
  const [fault, setFault] = useState<string>();
  const { send, pending, error } = useCommand(live, onDone);

  function submit(): void {
    const checked = checkText(name, LIMITS.displayName);
    if (!checked.ok) setFault(errorText(checked));
    else if (!pending) void send(commandFor(checked.text));
  }

  return (
    <Sheet visible icon={icon} title={wording.title} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        label={t('people.name')}
        hint={wording.hint}
        error={fault ?? error}
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          setFault(undefined);
        }}
        onSubmitEditing={submit}
      />
      <PillButton label={wording.confirm} loading={pending !== null} onPress={submit} />
    </Sheet>
  );
}
