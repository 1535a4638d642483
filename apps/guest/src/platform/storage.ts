/** What this browser keeps. Each bill has a token of its own, so the server cannot link dinners. */
export const KEYS = {
  token: (shareCode: string): string => `guest-token:${shareCode}`,
  taps: (shareCode: string): string => `guest-taps:${shareCode}`,
  told: (shareCode: string): string => `guest-told:${shareCode}`,
  name: 'guest-name',
  /** The app's web build shares this origin. */
  session: 'receipt-splitting.session',
};

/** Null also where storage is blocked. */
export function read(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    return null;
  }
}

/** Null erases the entry. Says whether it worked. */
export function write(key: string, value: string | null): boolean {
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
    return true;
  } catch {
    return false;
  }
}
