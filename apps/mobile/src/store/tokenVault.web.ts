// A browser has no keychain, so the token lives in the origin's own storage.
const KEY = 'receipt-splitting.session';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
