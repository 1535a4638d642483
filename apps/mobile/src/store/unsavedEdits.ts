// What a host has typed, kept on the device across visits and restarts.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Each account has its own entries, since they outlast a session that expires. */
export const unsavedPrefix = (userId: string): string => `unsaved-edit.v2.${userId}.`;

export const editKey = (userId: string, shareCode: string): string =>
  `${unsavedPrefix(userId)}bill:${shareCode}`;

/** Where version 0.2.0 kept a bill's typing. */
export const olderEditKey = (userId: string, billId: string): string =>
  unsavedPrefix(userId) + billId;

/** For a field that stands alone. */
export const textKey = (userId: string, name: string): string =>
  `${unsavedPrefix(userId)}text:${name}`;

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
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const kept = await Promise.all(
    keys.filter((key) => key.startsWith(unsavedPrefix(userId))).map(readKept),
  );
  return kept.some(
    (edit) => edit && typeof edit === 'object' && !('unsaved' in edit && !edit.unsaved),
  );
}
