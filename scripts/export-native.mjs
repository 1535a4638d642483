// Bundles the app for both phones, which catches imports that only the web build accepts.
import { run } from './workspace.mjs';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(
  `npx expo export --platform ios --platform android --output-dir dist/native ${bytecode}`,
  'apps/mobile',
  { API_URL: process.env.API_URL ?? 'https://example.com' },
);
