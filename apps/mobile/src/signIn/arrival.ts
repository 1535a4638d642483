import type { Credentials } from '@receipt-splitting/client';
import type { TokenProvider } from './failure';

/** What the web app's address can bring to Sign-in: another device's code, or a provider's answer. */
export type Arrival =
  { code: string } | { provider: TokenProvider; credentials: () => Credentials };
