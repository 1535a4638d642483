import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Outbox } from '@receipt-splitting/client';
import { reportError } from '@/config/reportError';
import { accountPrefix } from './deviceData';

/** Where an account's unanswered taps on one bill outlast the app. */
export function outboxOf(userId: string, shareCode: string): Outbox {
  const key = `${accountPrefix(userId)}taps.${shareCode}`;
  return {
    load: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'),
    save(taps) {
      const saving =
        taps.length > 0
          ? AsyncStorage.setItem(key, JSON.stringify(taps))
          : AsyncStorage.removeItem(key);
      saving.catch(reportError);
    },
  };
}
