const PAUSE_MS = 60_000;

/** Fetches a newer page, unless that was just tried. The tab's history outlasts blocked storage. */
export function reloadUnlessJustDone(): void {
  const { reloadedAt = 0 } = (history.state ?? {}) as { reloadedAt?: number };
  if (Date.now() - reloadedAt < PAUSE_MS) return;
  history.replaceState({ reloadedAt: Date.now() }, '');
  location.reload();
}
