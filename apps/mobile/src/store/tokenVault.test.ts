import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { testUser } from '../../test/render';
import { retiredTokens } from './retiredTokens';
import { beginSession, restoreSession, useSession } from './session';

const keychain = NativeModules.RNKeychainManager;

/** Signs in, and then loses what an app loses when it is closed. */
function signInAndClose() {
  beginSession({ token: 'secret', user: testUser });
  useSession.setState({ user: null, token: null });
}

test('the token is stored where 0.2.0 kept it, and does not travel in a backup', () => {
  signInAndClose();
  expect(keychain.entries.get('receipt-splitting.session')).toMatchObject({
    password: 'secret',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a keychain that cannot be read leaves the app signed out, and the token in place', async () => {
  signInAndClose();
  jest
    .spyOn(keychain, 'getGenericPasswordForOptions')
    .mockRejectedValueOnce({ code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });
  await restoreSession();
  expect(useSession.getState().token).toBeNull();
  await restoreSession();
  expect(useSession.getState().token).toBe('secret');
});

test('a token that has outlasted the app’s deletion is given up', async () => {
  signInAndClose();
  await AsyncStorage.clear();
  await restoreSession();
  expect(useSession.getState().token).toBeNull();
  expect(retiredTokens()).toEqual(['secret']);
  expect([...keychain.entries.keys()]).toEqual(['receipt-splitting.retired']);
});
