test.each([
  [undefined, 'http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  [undefined, 'http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:3000'],
  [undefined, 'file:///app/main.jsbundle', 'http://localhost:3000'],
  ['https://bills.example.com/', 'http://10.0.2.2:8081/index.bundle', 'https://bills.example.com'],
])('API_URL %s, with a bundle from %s, calls %s', (apiUrl, scriptURL, expected) => {
  jest.resetModules();
  // A build without a development client has the embedded configuration, which has no `hostUri`.
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { apiUrl } } }));
  require('react-native').NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  expect(require('./server').serverUrl).toBe(expected);
});
