import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId } from 'react';

/**
 * Gives something that covers the screen an entry in the browser's history, so that Back closes it.
 * React Navigation keeps the browser in step with the length of the state's `history`, as it does
 * for a drawer, so this cannot race with a change of screen.
 */
export function useHistoryEntry(onBack: () => void): void {
  const navigation = use(NavigationContainerRefContext);
  const entry = useId();
  const back = useEffectEvent(onBack);

  useEffect(() => {
    const opened = navigation?.getRootState();
    if (!navigation || !opened) return;
    const isHeld = (): boolean => Boolean(navigation.getRootState()?.history?.includes(entry));
    const screens = opened.routes.map(() => null);
    navigation.resetRoot({ ...opened, history: [...(opened.history ?? screens), entry] });
    const stop = navigation.addListener('state', () => isHeld() || back());

    return () => {
      stop();
      const state = navigation.getRootState();
      if (!state || !isHeld()) return;
      const rest = state.history?.filter((other) => other !== entry);
      navigation.resetRoot({ ...state, history: rest?.some(Boolean) ? rest : undefined });
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version knows no effect events
  }, [navigation, entry]);
}
