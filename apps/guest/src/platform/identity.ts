import { KEYS, read, write } from './storage';

/** Who this browser is on one bill. */
export interface Identity {
  token: string;
  /** The token was made just now, so it has joined nothing. */
  isNew: boolean;
  /** False when storage is blocked: the identity then lasts until the page closes. */
  durable: boolean;
  /** Has the server draw this guest's own screen the next time that the page loads. */
  remember(participantId: string | null): void;
}

const TOKEN_BYTES = 16;
const COOKIE_SECONDS = 90 * 24 * 60 * 60;

/** `crypto.randomUUID` is missing over plain HTTP; `getRandomValues` is not. */
function randomToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function loadIdentity(shareCode: string): Identity {
  const tokenKey = KEYS.token(shareCode);
  const storedToken = read(tokenKey);
  const token = storedToken || randomToken();
  const durable = write(tokenKey, token);
  return {
    token,
    isNew: !storedToken,
    durable,
    remember(participantId) {
      if (!durable) return;
      // No secret: everyone at the table knows the id, and only the token can act for it.
      const seconds = participantId ? COOKIE_SECONDS : 0;
      document.cookie = `viewer=${participantId}; path=/b/${shareCode}; max-age=${seconds}; samesite=lax`;
    },
  };
}
