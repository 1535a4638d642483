import type { LiveBill, LiveState } from '@receipt-splitting/client';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { BillScreen } from './screens/BillScreen';
import { NameScreen } from './screens/NameScreen';
import { NoBillScreen } from './screens/NoBillScreen';

interface Props {
  state: LiveState;
  live: Pick<LiveBill, 'run' | 'join'>;
  locale: string;
  storageBlocked?: boolean;
}

export function GuestPage({ state, live, locale, storageBlocked = false }: Props): VNode {
  const { bill } = state;
  const needsName = bill?.status === 'open' && !bill.viewerId;

  // A new screen starts at its top, for the eye and for a screen reader. The form takes its own focus.
  const firstScreen = useRef(true);
  const found = !!bill;
  useLayoutEffect(() => {
    if (!firstScreen.current) {
      scrollTo(0, 0);
      if (!needsName) document.querySelector('h1')?.focus();
    }
    firstScreen.current = false;
  }, [found, needsName]);

  if (!bill) return <NoBillScreen />;
  if (needsName) return <NameScreen bill={bill} state={state} locale={locale} onJoin={live.join} />;
  return (
    <BillScreen
      bill={bill}
      state={state}
      live={live}
      locale={locale}
      storageBlocked={storageBlocked}
    />
  );
}
