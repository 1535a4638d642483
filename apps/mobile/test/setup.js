// Only a sheet's dragging uses it. Its own mock would load all of Reanimated for every test file.
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => {
  const locales = [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ];
  return { getLocales: () => locales, useLocales: () => locales };
});
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));
// The keychain's and the passkeys' own JavaScript runs. Only their native halves stand in.
{
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperty(Platform, 'Version', { value: Platform.OS === 'ios' ? '18.0' : 35 });
  const entries = new Map();
  NativeModules.RNKeychainManager = {
    entries,
    getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
    setGenericPasswordForOptions: async (options, username, password) => {
      if (!username || !password) throw new Error('you passed empty or null username/password');
      entries.set(options.service, { ...options, username, password });
    },
    resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  };
  NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
}
jest.mock('expo-application', () => ({
  applicationId: 'com.example.receiptsplitting',
  getAndroidId: () => '9774d56d682e549c',
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

// No test reaches a network: one that expects an answer supplies its own.
beforeEach(() => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});
