import { useEffect, useState } from 'preact/hooks';

/** The value, a frame late: what is drawn from it does not hold up the rest of a change. */
export function useAfterPaint<Value>(value: Value, first: Value): Value {
  const [shown, setShown] = useState(first);
  useEffect(() => setShown(value), [value]);
  return shown;
}
