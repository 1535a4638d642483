// The bills that this account last opened, kept so that they can be read without a connection.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnsplitView } from '@receipt-splitting/core';
import { reportError } from '@/config/reportError';
import { COPY_KEYS, keysUnder } from './deviceData';
import { useSession } from './session';

export const MAX_SEEN_BILLS = 100;
/** In characters. A browser has room for about 2.5 million, and unsaved typing needs some. */
const MAX_LENGTH = 1_000_000;

/** By key, oldest first. An entry is the time it was seen, a space, and the bill as JSON. */
let entries = new Map<string, string>();

useSession.subscribe(({ user }) => user || entries.clear());

const keyOf = (userId: string, shareCode = ''): string =>
  `${COPY_KEYS.seenBills}${userId}.${shareCode}`;

/** A screen needs its bill in its first render, so all are read ahead. None is parsed yet. */
export async function restoreSeenBills(userId: string): Promise<void> {
  const stored = await AsyncStorage.multiGet(await keysUnder([keyOf(userId)]));
  const found = stored.map(([key, text]) => [key, text ?? ''] as const);
  entries = new Map(found.sort(([, a], [, b]) => parseInt(a) - parseInt(b)));
}

export function seenBill(userId: string, shareCode: string): UnsplitView | null {
  try {
    return JSON.parse(entries.get(keyOf(userId, shareCode))?.replace(/^\d+/, '') ?? 'null');
  } catch {
    return null;
  }
}

function drop(key: string): void {
  if (entries.delete(key)) AsyncStorage.removeItem(key).catch(reportError);
}

export function forgetBill(userId: string, shareCode: string): void {
  drop(keyOf(userId, shareCode));
}

/** Does nothing once the account has signed out, as it has when its last screen closes. */
export function rememberBill(userId: string, bill: UnsplitView): void {
  if (useSession.getState().user?.id !== userId) return;
  const [key, text] = [keyOf(userId, bill.shareCode), `${Date.now()} ${JSON.stringify(bill)}`];
  if (text.length > MAX_LENGTH) return drop(key);
  entries.delete(key);
  entries.set(key, text);
  let length = 0;
  [...entries].reverse().forEach(([each, entry], place) => {
    length += entry.length;
    if (place >= MAX_SEEN_BILLS || length > MAX_LENGTH) drop(each);
  });
  AsyncStorage.setItem(key, text).catch(reportError);
}
