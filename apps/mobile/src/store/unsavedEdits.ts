import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ContentsValues } from '@/forms/contents';

/** What a host typed and has not saved, kept on the device across visits and restarts. */
export interface UnsavedEdit {
  values: ContentsValues;
  currency: string;
  /** The contents that the typing started from, so that a newer save is still noticed. */
  contentsVersion: number;
}

/** Each account has its own entries, since they outlast a session that expires. */
export const unsavedPrefix = (userId: string): string => `unsaved-edit.v2.${userId}.`;

// Storage may be full or blocked. The editor works without it, so failures are dropped.
export async function readUnsavedEdit(key: string): Promise<unknown> {
  try {
    const stored = await AsyncStorage.getItem(key);
    return stored ? JSON.parse(stored) : null;
  } catch {
    return null;
  }
}

export async function writeUnsavedEdit(key: string, edit: UnsavedEdit | null): Promise<void> {
  try {
    if (edit) await AsyncStorage.setItem(key, JSON.stringify(edit));
    else await AsyncStorage.removeItem(key);
  } catch {
    return;
  }
}
