import { KEYS, read } from './storage';

/** Whether the app's web build is signed in here, with a session that the server still knows. */
export async function isSignedIn(): Promise<boolean> {
  const token = read(KEYS.session);
  if (!token) return false;
  const headers = { Authorization: `Bearer ${token}` };
  return fetch('/api/me', { headers }).then(
    ({ ok }) => ok,
    () => false,
  );
}
