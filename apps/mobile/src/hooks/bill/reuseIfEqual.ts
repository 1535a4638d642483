/**
 * `old` if it has the same fields as `next`, so that whatever compares by identity sees no change.
 * It runs for every mounted row on every tap, where zustand's `shallow` is several times slower.
 */
export function reuseIfEqual<Value>(old: Value | undefined, next: Value): Value {
  if (!old || !next || typeof old !== 'object' || old === next) return next;
  const keys = Object.keys(next) as (keyof Value)[];
  const same =
    keys.length === Object.keys(old).length && keys.every((key) => old[key] === next[key]);
  return same ? old : next;
}
