import { useCallback, useEffect, type ReactElement } from 'react';
import { BillPending } from '@/components/bill/BillPending';
import { LiveTable } from '@/components/bill/LiveTable';
import { useLiveBill } from '@/hooks/useLiveBill';
import type { SignedInProps } from '@/navigation/types';

export function BillLiveScreen({ navigation, route }: SignedInProps<'BillLive'>): ReactElement {
  const { shareCode } = route.params;
  const { live, state } = useLiveBill(shareCode);
  const { bill } = state;
  const draft = bill?.status === 'draft';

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

  const openPerson = useCallback(
    (participantId: string) => navigation.navigate('Breakdown', { shareCode, participantId }),
    [navigation, shareCode],
  );
  const leave = (): void => navigation.popTo('Tabs');

  if (!bill || draft) return <BillPending state={state} onRetry={live.wake} onLeave={leave} />;
  return (
    <LiveTable
      key={shareCode}
      bill={bill}
      state={state}
      live={live}
      onLeave={leave}
      onShare={() => navigation.navigate('Share', { shareCode })}
      onEdit={() => navigation.navigate('EditItems', { shareCode })}
      onOpenPerson={openPerson}
    />
  );
}
