import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { BillPending } from '@/components/bill/BillPending';
import { LiveTable } from '@/components/bill/LiveTable';
import { useHeldBill } from '@/hooks/useLiveBill';
import type { SignedInProps } from '@/navigation/types';

export function BillLiveScreen({ navigation, route }: SignedInProps<'BillLive'>): ReactElement {
  const { shareCode } = route.params;
  const live = useHeldBill(shareCode);
  // Only the status: each part of the table follows its own slice of the bill.
  const status = useSyncExternalStore(live.subscribe, () => live.getState().bill?.status);
  const draft = status === 'draft';

  useEffect(() => {
    if (draft) navigation.replace('EditItems', { shareCode });
  }, [draft, navigation, shareCode]);

  // The editor saves past the live bill, which would otherwise wait for its socket or next poll.
  useEffect(() => {
    let left = false;
    const stopBlur = navigation.addListener('blur', () => (left = true));
    const stopFocus = navigation.addListener('focus', () => left && live.wake());
    return () => {
      stopBlur();
      stopFocus();
    };
  }, [navigation, live]);

  const leave = (): void => navigation.popTo('Tabs');

  if (!status || draft) return <BillPending live={live} onLeave={leave} />;
  return (
    <LiveTable
      key={shareCode}
      live={live}
      onLeave={leave}
      onShare={() => navigation.navigate('Share', { shareCode })}
      onEdit={() => navigation.navigate('EditItems', { shareCode })}
      onOpenPerson={(participantId) =>
        navigation.navigate('Breakdown', { shareCode, participantId })
      }
    />
  );
}
