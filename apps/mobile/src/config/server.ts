import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

const DEFAULT_PORT = 3000;

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
// In development the server usually runs on the machine that serves the JavaScript.
const scriptUrl: string | undefined = NativeModules.SourceCode?.getConstants().scriptURL;
const developmentHost = scriptUrl?.match(/^https?:\/\/(\[.*\]|[^/:]+)/)?.[1] ?? 'localhost';

/** The server's origin, without a trailing slash. */
export const serverUrl: string =
  typeof configured === 'string' && configured
    ? configured.replace(/\/+$/, '')
    : `http://${developmentHost}:${DEFAULT_PORT}`;
