import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import '@/i18n';
import { useSession } from '@/store/session';
import { Navigation } from './Navigation';

function MockPlace({ route }) {
  const { Text } = require('react-native');
  return <Text>{['At', route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}
jest.mock('./later', () => ({ later: () => MockPlace }));
jest.mock('@/screens/dashboard/BillsScreen', () => ({ BillsScreen: MockPlace }));
jest.mock('@/screens/account/SignInScreen', () => ({ SignInScreen: MockPlace }));
jest.mock('@/config/server', () => ({ serverUrl: 'https://bills.example.com' }));
jest.mock('expo-linking', () => ({ createURL: () => 'receipt-splitting://' }));

async function launch(url) {
  useSession.setState({ token: 'test-token' });
  Linking.getInitialURL.mockResolvedValue(url);
  render(<Navigation />);
  await act(async () => undefined);
}

test.each([
  ['https://bills.example.com/b/aB3dE6gH9j', 'At BillLive aB3dE6gH9j'],
  ['receipt-splitting://bills/aB3dE6gH9j/share', 'At Share aB3dE6gH9j'],
  ['https://elsewhere.example/b/aB3dE6gH9j', 'At Bills'],
  ['receipt-splitting://no/such/screen', 'At Bills'],
])('launched by %s, the app is %s', async (url, place) => {
  await launch(url);
  expect(await screen.findByText(place)).toBeVisible();
});

test('a link that arrives while the app is open shows its bill', async () => {
  await launch(null);
  await screen.findByText('At Bills');
  const [, arrive] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  act(() => arrive({ url: 'https://bills.example.com/b/aB3dE6gH9j' }));
  expect(screen.getByText('At BillLive aB3dE6gH9j')).toBeVisible();
});

if (Platform.OS === 'android') {
  test('Back leads from a linked bill to the list, and only then out of the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const back = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await launch('https://bills.example.com/b/aB3dE6gH9j');
    await screen.findByText('At BillLive aB3dE6gH9j');
    back();
    expect(screen.getByText('At Bills')).toBeVisible();
    expect(exit).not.toHaveBeenCalled();
    back();
    expect(exit).toHaveBeenCalled();
  });
}
