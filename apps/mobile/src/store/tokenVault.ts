import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** The present session's token, or those of past sessions that the server has yet to revoke. */
export type Slot = 'session' | 'retired';

export async function readVault(slot: Slot): Promise<string | null> {
  const entry = await getGenericPassword({ service: `receipt-splitting.${slot}` });
  return entry ? entry.password : null;
}

/** Empty text erases the entry. */
export async function writeVault(slot: Slot, text: string): Promise<void> {
  const service = `receipt-splitting.${slot}`;
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (text) await setGenericPassword(slot, text, { service, accessible });
  else await resetGenericPassword({ service });
}
