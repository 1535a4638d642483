import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restoreSession, useSession } from '@/store/session';
import { readToken, writeToken } from '@/store/tokenVault';
import { answerRequests, renderWithProviders, testUser } from '../../../test/render';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('Sign-in', () => {
  test('keeps the token in the keychain alone, and restores it at the next start', async () => {
    answerRequests(({ body }) => [
      200,
      { token: 'secret', user: { ...testUser, id: body.subject } },
    ]);
    const { unmount } = renderWithProviders(<SignInScreen />, { user: null });
    type('Your name', ' Alex ');
    press('Continue');
    await waitFor(async () => expect(await readToken()).toBe('secret'));
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('secret');

    unmount();
    useSession.setState({ user: null, token: null });
    await restoreSession();
    expect(useSession.getState()).toMatchObject({ token: 'secret', user: { id: 'Alex' } });
  });

  test('asks for a name before it calls the server', async () => {
    renderWithProviders(<SignInScreen />, { user: null });
    press('Continue');
    await screen.findByRole('alert');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('shows a refusal, keeps the name and offers a retry', async () => {
    answerRequests(() => [403, { code: 'forbidden', message: 'Set LOCAL_SIGN_IN' }]);
    renderWithProviders(<SignInScreen />, { user: null });
    type('Your name', 'Alex');
    press('Continue');
    await screen.findByText('Set LOCAL_SIGN_IN');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});

describe('Settings', () => {
  test('saves the default payment handle', async () => {
    answerRequests(({ body }) => [200, { ...testUser, ...body }]);
    renderWithProviders(<SettingsScreen />);
    type('Default payment handle', ' @alex ');
    await waitFor(() => press('Save changes'));
    await screen.findByText('Changes saved');
    await waitFor(() => expect(useSession.getState().user.defaultPayHandle).toBe('@alex'));
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('a failed save is shown and keeps what was typed', async () => {
    answerRequests(({ method }) =>
      method === 'GET' ? [200, testUser] : [429, { code: 'limited', message: 'Wait a minute' }],
    );
    renderWithProviders(<SettingsScreen />);
    type('Your name', 'Alexandra');
    await waitFor(() => press('Save changes'));
    await screen.findByText('Wait a minute');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alexandra');
  });

  test('signing out empties the keychain', async () => {
    await writeToken('secret');
    answerRequests(() => [200, testUser]);
    renderWithProviders(<SettingsScreen />);
    press('Sign out');
    await waitFor(async () => expect(await readToken()).toBeNull());
    expect(useSession.getState()).toEqual({ user: null, token: null, expired: false });
  });
});
