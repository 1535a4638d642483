import AsyncStorage from '@react-native-async-storage/async-storage';
import { testUser } from '../../test/render';
import { MAX_SEEN_BILLS, rememberBill, restoreSeenBills, seenBill } from './seenBills';
import { beginSession, endSession } from './session';

const { id } = testUser;

beforeEach(async () => {
  await AsyncStorage.clear();
  beginSession({ token: 'secret', user: testUser });
  await restoreSeenBills(id);
});

test('the bills seen longest ago make room, by number and by size', async () => {
  for (let n = 0; n < MAX_SEEN_BILLS; n += 1) rememberBill(id, { shareCode: `${n}` });
  rememberBill(id, { shareCode: '0' });
  rememberBill(id, { shareCode: 'new' });
  await restoreSeenBills(id);
  expect(['0', '1', '2', 'new'].map((code) => !!seenBill(id, code))).toEqual([
    true,
    false,
    true,
    true,
  ]);

  for (const shareCode of ['large', 'larger'])
    rememberBill(id, { shareCode, title: 'x'.repeat(600_000) });
  await restoreSeenBills(id);
  expect(['large', 'larger'].map((code) => !!seenBill(id, code))).toEqual([false, true]);
});

test('a bill is one account’s, and a screen that closes after sign-out stores none', async () => {
  rememberBill(id, { shareCode: 'a' });
  expect(seenBill('user-2', 'a')).toBeNull();
  endSession('expired');
  rememberBill(id, { shareCode: 'b' });
  await new Promise(setImmediate);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
