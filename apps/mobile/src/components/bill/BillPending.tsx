import type { LiveBill } from '@receipt-splitting/client';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MagnifyingGlassIcon, SignalSlashIcon } from 'react-native-heroicons/outline';
import { Frame, Spinner, StateNotice } from '@/components/common';
import { errorText } from '@/i18n';

interface BillPendingProps {
  live: LiveBill;
  onLeave: () => void;
}

/** Stands in for a screen whose bill is loading, failed to load or no longer exists. */
export function BillPending({ live, onLeave }: BillPendingProps): ReactElement {
  const { t } = useTranslation(['bill', 'common']);
  const state = useSyncExternalStore(live.subscribe, live.getState);
  return (
    <Frame title={t('pending.title')} onBack={onLeave}>
      {state.phase === 'loading' && <Spinner />}
      {state.phase === 'gone' && (
        <StateNotice
          icon={MagnifyingGlassIcon}
          title={t('pending.gone')}
          message={t('pending.goneHint')}
          actionLabel={t('pending.toBills')}
          onAction={onLeave}
        />
      )}
      {state.phase === 'failed' && (
        <StateNotice
          icon={SignalSlashIcon}
          title={t('pending.failed')}
          message={state.error ? errorText(state.error) : undefined}
          actionLabel={t('common:retry')}
          onAction={live.wake}
        />
      )}
    </Frame>
  );
}
