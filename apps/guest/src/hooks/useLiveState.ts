import type { LiveBill, LiveState } from '@receipt-splitting/client';
import { useLayoutEffect, useState } from 'preact/hooks';

export function useLiveState(live: LiveBill): LiveState {
  const [state, setState] = useState(live.getState);
  useLayoutEffect(() => live.subscribe(() => setState(live.getState())), [live]);
  return state;
}
