import type { LiveBill } from '@receipt-splitting/client';
import { checkText, LIMITS } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n';
import { UserPlusIcon } from 'react-native-heroicons/outline';
import { createId } from '@/api/client';
import { PillButton, Sheet, TextField } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';

interface AddPersonSheetProps {
  live: LiveBill;
  onAdded: (participantId: string) => void;
  onClose: () => void;
}

export function AddPersonSheet({ live, onAdded, onClose }: AddPersonSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  // One id for every try, so that a retry after a lost reply adds nobody twice.
  const [id] = useState(createId);
  const [name, setName] = useState('');
  const [fault, setFault] = useState<string>();
  const { send, pending, error } = useCommand(live, () => {
    onAdded(id);
    onClose();
  });

  function submit(): void {
    const checked = checkText(name, LIMITS.displayName);
    setFault(checked.ok ? undefined : errorText(checked));
    if (checked.ok && !pending) void send({ type: 'addPerson', id, displayName: checked.text });
  }

  return (
    <Sheet visible icon={UserPlusIcon} title={t('addPerson.title')} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        label={t('addPerson.name')}
        hint={t('addPerson.hint')}
        error={fault ?? error}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <PillButton label={t('addPerson.submit')} loading={pending !== null} onPress={submit} />
    </Sheet>
  );
}
