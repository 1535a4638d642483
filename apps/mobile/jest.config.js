// Packages that ship untranspiled source, matched by the start of their name.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@formatjs',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    // Libraries have no class names or worklets that a test runs, and compile sooner without them.
    '/node_modules/.*\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
    // With React Compiler, as the app is built, so that a value it wrongly keeps fails a test.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
