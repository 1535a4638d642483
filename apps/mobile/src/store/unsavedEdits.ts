import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ContentsValues } from '@/forms/contents';

/** What a host typed and has not saved, kept on the device across visits and restarts. */
export interface UnsavedEdit {
  values: ContentsValues;
  currency: string;
  /** The contents that the typing started from, so that a newer save is still noticed. */
  contentsVersion: number;
}

export const UNSAVED_PREFIX = 'unsaved-edit.v1.';

// Storage may be full or blocked. The editor works without it, so failures are dropped.
export async function readUnsavedEdit(billId: string): Promise<UnsavedEdit | null> {
  try {
    const stored = await AsyncStorage.getItem(UNSAVED_PREFIX + billId);
    return stored ? (JSON.parse(stored) as UnsavedEdit) : null;
  } catch {
    return null;
  }
}

export async function writeUnsavedEdit(billId: string, edit: UnsavedEdit | null): Promise<void> {
  try {
    if (edit) await AsyncStorage.setItem(UNSAVED_PREFIX + billId, JSON.stringify(edit));
    else await AsyncStorage.removeItem(UNSAVED_PREFIX + billId);
  } catch {
    return;
  }
}
