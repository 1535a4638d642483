import AsyncStorage from '@react-native-async-storage/async-storage';

/** Copies of what the server holds. They go whenever a session ends. */
export const COPY_KEYS = {
  user: 'receipt-splitting.user',
  dashboard: 'receipt-splitting.dashboard',
  signUp: 'receipt-splitting.sign-up',
  seenBills: 'receipt-splitting.seen.',
};

/** For work that only this device holds. It outlasts a session that expires, but no sign-out. */
export const accountPrefix = (userId: string): string => `account.${userId}.`;

export async function keysUnder(prefixes: string[]): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((start) => key.startsWith(start)));
}

/** On the web, the guest page shares this storage, so it is never cleared whole. */
export async function eraseUnder(prefixes: string[]): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixes));
}
