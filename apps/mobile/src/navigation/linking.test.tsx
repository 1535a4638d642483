import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { serverUrl } from '@/config/server';
import { beginSession, endSession, useSession } from '@/store/session';
import { linkingOptions, signedInNavigation, steerSignIns } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'receipt-splitting://' }));

const Stack = createNativeStackNavigator();
const Place = ({ route }) => <Text>{route.params?.shareCode ?? 'dashboard'}</Text>;

function App() {
  if (!useSession((state) => state.token)) return null;
  return (
    <NavigationContainer ref={signedInNavigation} linking={linkingOptions()}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Place} />
        <Stack.Screen name="BillLive" component={Place} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const listeners = new Set();
const arrive = (url) => act(async () => listeners.forEach((listener) => listener({ url })));
const signIn = (id) => act(async () => beginSession({ token: id, user: { id } }));
const end = (how) => act(async () => endSession(how));
let stop;

beforeEach(async () => {
  Linking.getInitialURL.mockResolvedValue(`${serverUrl}/b/launched`);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  useSession.setState({ user: null, token: null });
  stop = steerSignIns();
  render(<App />);
  await signIn('eve');
  await screen.findByText('launched');
  await arrive(`${serverUrl}/b/dinner`);
});
afterEach(() => stop());

test.each([
  ['expired', 'eve', 'dinner'],
  ['expired', 'omar', 'dashboard'],
  ['signedOut', 'eve', 'dashboard'],
])('after Eve’s session is %s on a bill, %s signs in to: %s', async (how, who, place) => {
  await end(how);
  await arrive('receipt-splitting://sign-in?code=from-a-provider');
  await signIn(who);
  expect(await screen.findByText(place)).toBeVisible();
  expect(screen.queryByText(place === 'dinner' ? 'launched' : /dinner|launched/)).toBeNull();
});

test.each(['expired', 'signedOut'])(
  'a link that arrives while %s is followed, once',
  async (how) => {
    await end(how);
    await arrive(`${serverUrl}/b/lunch`);
    await signIn('omar');
    expect(await screen.findByText('lunch')).toBeVisible();
    await end('signedOut');
    await signIn('eve');
    await screen.findByText('dashboard');
    expect(screen.queryByText('lunch')).toBeNull();
  },
);
