import type { Outcome } from '@receipt-splitting/client';
import { lockPrompt } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LockClosedIcon, LockOpenIcon } from 'react-native-heroicons/outline';
import { PillButton } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { useWaiting } from '@/hooks/bill/useWaiting';

/** Below this, a long label and its icon would not fit beside the total. */
const WIDTH_FOR_ICON = 380;

export function LockButton({ onAsk }: { onAsk: (moved: boolean) => void }): ReactElement {
  const { t } = useTranslation('bill');
  const { live, view, words } = useTable();
  const { locked, offline } = useTableView(({ locked, offline }) => ({ locked, offline }));
  const [busy, wait] = useWaiting();
  const { width } = useWindowDimensions();
  const icon = locked ? LockOpenIcon : LockClosedIcon;

  async function lock(): Promise<Outcome> {
    const { nothingToAsk, choices } = lockPrompt(view.getState().bill, words);
    const outcome = nothingToAsk ? await live.run(choices[0]!.command) : null;
    if (outcome && (outcome.ok || outcome.error.reason !== 'billMoved')) return outcome;
    if (outcome) await live.refresh();
    onAsk(outcome !== null);
    return { ok: true };
  }

  function unlock(): Promise<Outcome> {
    const { splitUnclaimed } = view.getState().bill;
    return live.run({ type: 'setStatus', status: 'open', splitUnclaimed });
  }

  return (
    <PillButton
      variant={locked ? 'outline' : 'primary'}
      icon={width < WIDTH_FOR_ICON ? undefined : icon}
      label={t(locked ? 'live.unlock' : 'live.lock')}
      loading={busy}
      disabled={offline}
      onPress={() => wait(locked ? unlock() : lock())}
      className="ml-auto"
    />
  );
}
