import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserPlusIcon } from 'react-native-heroicons/outline';
import { createId } from '@/api/client';
import { useTable } from '@/hooks/bill/useTable';
import { NameSheet } from './NameSheet';

export function AddPersonSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const { live, claimFor } = useTable();
  // One id for every try, so that a retry after a lost reply adds nobody twice.
  const [id] = useState(createId);
  return (
    <NameSheet
      live={live}
      icon={UserPlusIcon}
      wording={t('addPerson', { returnObjects: true })}
      commandFor={(displayName) => ({ type: 'addPerson', id, displayName })}
      onDone={() => {
        claimFor(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
