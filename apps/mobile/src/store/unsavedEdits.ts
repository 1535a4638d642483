// What a host has typed, kept on the device across visits and restarts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountPrefix, keysUnder } from './deviceData';

/** Where version 0.2.0 kept an account's typing, by the bill's id. */
export const unsavedPrefix = (userId: string): string => `unsaved-edit.v2.${userId}.`;

export const editKey = (userId: string, shareCode: string): string =>
  `${accountPrefix(userId)}edit.${shareCode}`;

/** For a field that stands alone. */
export const textKey = (userId: string, name: string): string =>
  `${accountPrefix(userId)}text.${name}`;

// Storage may be full or blocked. The editor works without it, so failures are dropped.
export async function readKept(key: string): Promise<unknown> {
  try {
    const stored = await AsyncStorage.getItem(key);
    return stored ? JSON.parse(stored) : null;
  } catch {
    return null;
  }
}

/** Null removes the entry. */
export function writeKept(key: string, json: string | null): Promise<void> {
  const writing = json === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, json);
  return writing.catch(() => undefined);
}

/** Whether signing out would lose items that the server does not have. */
export async function hasUnsavedEdits(userId: string): Promise<boolean> {
  const keys = await keysUnder([editKey(userId, ''), unsavedPrefix(userId)]).catch(() => []);
  const kept = await Promise.all(keys.map(readKept));
  return kept.some(
    (edit) => edit && typeof edit === 'object' && !('unsaved' in edit && !edit.unsaved),
  );
}
