import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ToastLayer } from '@/components/global/ToastLayer';
import '@/i18n';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { dismissToast } from '@/store/toast';

// By default a query tells its screen from a timer, which may fire after the test's last wait.
notifyManager.setScheduler(queueMicrotask);

export const testUser = {
  id: 'user-1',
  displayName: 'Alex',
  provider: 'local',
  defaultPayHandle: null,
};

const ROUTES = ['Tabs', 'NewBill', 'Scan', 'EditItems', 'Share', 'BillLive', 'Breakdown'];
const Stack = createNativeStackNavigator();

/** Renders inside the app's providers, signed in unless `user` is null. */
export function renderWithProviders(ui, { user = testUser, offline = false } = {}) {
  // Whatever the last test's session kept in memory goes with it.
  useSession.setState({ user: null, token: null, ending: null });
  useSession.setState({ user, token: user ? 'test-token' : null });
  useConnection.setState({ offline });
  dismissToast();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{children}</NavigationContainer>
      <ToastLayer />
    </QueryClientProvider>
  );
  return { ...render(ui, { wrapper }), queryClient };
}

/** Presses a control, and waits for the calls that it starts. */
export function press(role, name) {
  const control = screen.getByRole(role, { name });
  return act(async () => fireEvent.press(control));
}

function Elsewhere({ route }) {
  return <Text>{['At', route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}

/** Renders one screen in a real stack. Every other route shows "At <name> <params>". */
export function renderScreen(Screen, { name = 'Tabs', params = undefined, ...options } = {}) {
  return renderWithProviders(
    <Stack.Navigator initialRouteName={name} screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={Screen} initialParams={params} />
      {ROUTES.filter((route) => route !== name).map((route) => (
        <Stack.Screen key={route} name={route} component={Elsewhere} />
      ))}
    </Stack.Navigator>,
    options,
  );
}

/** Answers each request with `handler({method, path, query, body, headers})`: `[status, json]`. */
export function answerRequests(handler) {
  globalThis.fetch = jest.fn(async (address, { method = 'GET', body, headers } = {}) => {
    const { pathname: path, searchParams: query } = new (require('node:url').URL)(address);
    const [status, json] = await handler({
      method,
      path,
      query,
      headers,
      body: typeof body === 'string' && body.startsWith('{') ? JSON.parse(body) : body,
    });
    const response = {
      ok: status < 400,
      status,
      headers: new Headers({ 'content-type': 'application/json' }),
      json: async () => json,
      text: async () => JSON.stringify(json),
      clone: () => response,
    };
    return response;
  });
}
