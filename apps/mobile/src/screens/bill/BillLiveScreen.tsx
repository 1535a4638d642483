import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { BillOutdated } from '@/components/bill/BillOutdated';
import { BillPending } from '@/components/bill/BillPending';
import { LiveTable } from '@/components/bill/table/LiveTable';
import { useHeldBill } from '@/hooks/useLiveBill';
import type { SignedInProps } from '@/navigation/types';

export function BillLiveScreen({ navigation, route }: SignedInProps<'BillLive'>): ReactElement {
  const { shareCode } = route.params;
  const live = useHeldBill(shareCode);
  // Only the status: each part of the table follows its own slice of the bill.
  const status = useSyncExternalStore(live.subscribe, () => live.getState().bill?.status);
  const outdated = useSyncExternalStore(live.subscribe, () => live.getState().outdated);
  const draft = status === 'draft';

  useEffect(() => {
    if (draft) navigation.replace('EditItems', { shareCode });
  }, [draft, navigation, shareCode]);

  const leave = (): void => navigation.popTo('Tabs');

  if (!status || draft) return <BillPending live={live} onLeave={leave} />;
  if (outdated) return <BillOutdated live={live} onLeave={leave} />;
  return (
    <LiveTable
      key={shareCode}
      live={live}
      onLeave={leave}
      onShare={() => navigation.navigate('Share', { shareCode })}
      onEdit={(focus) => navigation.navigate('EditItems', { shareCode, focus })}
      onOpenPerson={(participantId) =>
        navigation.navigate('Breakdown', { shareCode, participantId })
      }
    />
  );
}
