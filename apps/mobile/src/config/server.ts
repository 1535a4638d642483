import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
// In development the server usually runs on the machine that serves the JavaScript.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** The server's origin, without a trailing slash. */
export const serverUrl: string =
  typeof configured === 'string' && configured
    ? configured.replace(/\/+$/, '')
    : `http://${developmentHost}:${DEFAULT_PORT}`;
