import { createHash, randomBytes, randomInt } from 'node:crypto';

const BASE62 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export const SHARE_CODE = /^[0-9A-Za-z]{10}$/;

export function newShareCode(): string {
  return Array.from({ length: 10 }, () => BASE62[randomInt(BASE62.length)]).join('');
}

export function newSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are long and random, so a fast hash without a salt is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
