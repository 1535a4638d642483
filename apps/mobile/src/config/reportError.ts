import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

/** Keeps an error's kind and its frames. A message may quote a bill, so none is ever sent. */
function withoutContents(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('A value that is no Error was thrown');
  const bare = new Error(error.name);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  bare.stack = [error.name, ...lines.filter((line) => /^\s+at /.test(line))].join('\n');
  return bare;
}

function startCrashlytics(): (error: unknown) => void {
  // Loading it fails in a build without Firebase's files.
  const {
    getCrashlytics,
    recordError,
  }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const onUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => onUncaught(withoutContents(error), fatal));
  return (error) => recordError(crashlytics, withoutContents(error));
}

/** The one place where unexpected errors go: Crashlytics if the build has it, otherwise nowhere. */
export const reportError: (error: unknown) => void = Constants.expoConfig?.extra?.crashReports
  ? startCrashlytics()
  : () => undefined;
