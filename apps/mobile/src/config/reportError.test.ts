import { recordError } from '@react-native-firebase/crashlytics';
import { reportError } from './reportError';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { crashReports: true } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));

test('a report holds the kind of error and its frames, and nothing of a bill', () => {
  reportError(new TypeError('Sam owes $12\n  at Luigi’s, code aB3dE6gH9j'));
  reportError({ title: 'Luigi’s' });
  const reports = recordError.mock.calls.map(([, error]) => `${error.message} ${error.stack}`);
  expect(reports[0]).toMatch(/TypeError\n\s+at /);
  expect(reports.join()).not.toMatch(/Sam|\$12|Luigi|aB3dE6gH9j/);
});
