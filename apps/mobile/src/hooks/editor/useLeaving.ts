import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Editor } from './useEditor';

/** A browser's Back is being undone, and the sheet's own history entry would cut that short. */
const ASK_AFTER_MS = 150;

export interface Leaving {
  /** Set while the host is being asked. It goes on to where they were heading. */
  proceed: (() => void) | null;
  stay: () => void;
  /** Runs a navigation that needs no question. */
  unasked: (navigate: () => void) => void;
}

/** Guests see nothing of an open bill's edit until it is saved, so leaving one asks first. */
export function useLeaving({ sync }: Editor): Leaving {
  const navigation = useNavigation();
  const waiting = useStore(sync.state, ({ status, unsaved }) => status === 'open' && unsaved);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);
  usePreventRemove(waiting, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setTimeout(() => setHeld(data.action), ASK_AFTER_MS);
  });

  const unasked = (navigate: () => void): void => {
    allowed.current = true;
    setHeld(null);
    navigate();
  };
  return {
    proceed: held && (() => unasked(() => navigation.dispatch(held))),
    stay: () => setHeld(null),
    unasked,
  };
}
