import type { ExpoConfig } from 'expo/config';

const CAMERA_REASON = 'Photograph a receipt to read its items.';

const config: ExpoConfig = {
  name: 'Receipt Splitting',
  slug: 'receipt-splitting',
  scheme: 'receipt-splitting',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.example.receiptsplitting' },
  android: { package: 'com.example.receiptsplitting' },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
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
  extra: { apiUrl: process.env.API_URL },
};

export default config;
