import type { ExpoConfig } from 'expo/config';

const CAMERA_REASON = 'Photograph a receipt to read its items.';

const {
  API_URL,
  APP_ID = 'com.example.receiptsplitting',
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;
// Share links and passkeys tie the app to its server's host, which must be on HTTPS.
const host = API_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const crashReports = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

// These plugins throw without their settings.
const optionalPlugins: NonNullable<ExpoConfig['plugins']> = [];
if (GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  optionalPlugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}
if (crashReports) {
  optionalPlugins.push('@react-native-firebase/app', '@react-native-firebase/crashlytics', [
    'expo-build-properties',
    { ios: { useFrameworks: 'dynamic' } },
  ]);
}

const config: ExpoConfig = {
  name: 'Receipt Splitting',
  slug: 'receipt-splitting',
  scheme: 'receipt-splitting',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : [],
    googleServicesFile: GOOGLE_SERVICES_PLIST,
  },
  android: {
    package: APP_ID,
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
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ...optionalPlugins,
    'expo-apple-authentication',
    'expo-web-browser',
    'expo-font',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of a receipt to read its items.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 160, backgroundColor: '#2D6A4F' },
    ],
  ],
  extra: { apiUrl: API_URL, googleIosClientId: GOOGLE_IOS_CLIENT_ID, crashReports },
};

export default config;
