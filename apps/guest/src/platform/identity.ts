/** Who this browser is on one bill. */
export interface Identity {
  token: string;
  /** Lets a returning guest's page paint before the server confirms who they are. */
  participantId: string | null;
  /** False when storage is blocked: the identity then lasts until the page closes. */
  durable: boolean;
  remember(participantId: string | null): void;
}

const TOKEN_BYTES = 16;

/** `crypto.randomUUID` is missing over plain HTTP; `getRandomValues` is not. */
function randomToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function read(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    return null;
  }
}

function write(key: string, value: string): boolean {
  try {
    localStorage.setItem(key, value);
    return true;
  } catch {
    return false;
  }
}

/** Each bill gets a token of its own, so the server cannot link a guest's dinners. */
export function loadIdentity(shareCode: string): Identity {
  const tokenKey = `guest-token:${shareCode}`;
  const participantKey = `guest-participant:${shareCode}`;
  const storedToken = read(tokenKey);
  const token = storedToken || randomToken();
  return {
    token,
    participantId: (storedToken && read(participantKey)) || null,
    durable: write(tokenKey, token),
    remember: (participantId) => void write(participantKey, participantId ?? ''),
  };
}
