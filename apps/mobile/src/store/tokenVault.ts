import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'receipt-splitting.session';

export async function readToken(): Promise<string | null> {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function writeToken(token: string): Promise<void> {
  await setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function eraseToken(): Promise<void> {
  await resetGenericPassword({ service });
}
