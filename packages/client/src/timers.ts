/** The platform's timers: `globalThis` fits. */
export interface Timers {
  setTimeout(callback: () => void, ms: number): unknown;
  clearTimeout(handle: never): void;
}

export interface Alarm {
  /** Replaces whatever was set before. */
  set(callback: () => void, ms: number): void;
  clear(): void;
}

export function createAlarm(timers: Timers): Alarm {
  // Browsers throw when these are called as methods of anything but the window.
  const { setTimeout: schedule, clearTimeout: cancel } = timers;
  let handle: unknown;
  const clear = (): void => {
    if (handle !== undefined) cancel(handle as never);
    handle = undefined;
  };
  return {
    set(callback, ms) {
      clear();
      handle = schedule(callback, ms);
    },
    clear,
  };
}
