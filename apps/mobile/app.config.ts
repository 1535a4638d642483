import type { Catalogue } from '@receipt-splitting/words';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';

declare const __filename: string;

// Expo compiles this file, but not what it imports.
const fromWords = (path: string) =>
  requireTypeScript(`@receipt-splitting/words/${path}`, __filename);
const LANGUAGES: string[] = fromWords('languages').LANGUAGES;

/** Why the app asks for the camera and for photos. Only iOS shows such reasons. */
function permissionTexts(language: string): Record<string, string> {
  const { camera, photos } = (fromWords(`languages/${language}`).default as Catalogue).common
    .permission;
  return { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos };
}

const {
  API_URL,
  APP_ID = 'com.example.receiptsplitting',
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;
// Share links and passkeys tie the app to its server's host, which must be on HTTPS. A build without
// one asks for no entitlement, so a free Apple team can sign it.
const host = API_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const crashReports = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

// These plugins throw without their settings.
const optionalPlugins: NonNullable<ExpoConfig['plugins']> = [];
if (GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  optionalPlugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}
if (crashReports) {
  // As pods, like Google Sign-In. As Swift packages, the libraries that they share are linked twice.
  optionalPlugins.push(
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  );
}
const FIREBASE_LINKING = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

/** A free Apple team cannot sign this entitlement, which Expo adds wherever its module is installed. */
const withoutAppleSignIn: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (modified) => {
    delete modified.modResults['com.apple.developer.applesignin'];
    return modified;
  });

const config: ExpoConfig = {
  name: 'Receipt Splitting',
  slug: 'receipt-splitting',
  scheme: 'receipt-splitting',
  version: '0.3.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: permissionTexts(code) }])),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: permissionTexts('en'),
    usesAppleSignIn: Boolean(host),
    associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
  },
  android: {
    package: APP_ID,
    // Expo's template asks to draw over other apps. Only a debug build's own manifest needs that.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: GOOGLE_SERVICES_JSON,
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/b/' }],
          },
        ]
      : [],
  },
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ...optionalPlugins,
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(crashReports && FIREBASE_LINKING) } },
    ],
    'expo-web-browser',
    'expo-font',
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 160, backgroundColor: '#2D6A4F' },
    ],
  ],
  extra: { apiUrl: API_URL, googleIosClientId: GOOGLE_IOS_CLIENT_ID, crashReports },
};

export default host ? config : withoutAppleSignIn(config);
