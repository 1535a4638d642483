import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError, type Session } from '@receipt-splitting/client';
import { api } from '@/api/client';
import { COPY_KEYS } from '@/store/deviceData';
import { createCredential, getCredential, type CreationOptions } from './authenticator';

/** Longer than an outage at dinner, and short enough that nobody else meets it on a shared device. */
const RESUME_WITHIN_MS = 60 * 60_000;

/** A sign-up that was sent and not answered. It holds nothing that opens the account. */
interface Unanswered {
  name: string;
  at: number;
  challenge: string;
  credential: { id: string };
}

const ignore = (): null => null;

/** No user name is needed: the device offers the passkeys that it holds for this server. */
export async function signInWithPasskey(rpId: string, onlyId?: string): Promise<Session> {
  const { challenge } = await api.challenge();
  const credential = await getCredential({
    challenge,
    rpId,
    userVerification: 'required',
    allowCredentials: onlyId ? [{ id: onlyId, type: 'public-key' }] : undefined,
  });
  return api.signIn({ provider: 'passkey', challenge, credential });
}

export async function addPasskey(): Promise<void> {
  const options = await api.passkeyOptions<CreationOptions>();
  await api.addPasskey(options.challenge, await createCredential(options));
}

/** Gives nothing if the server has no account for that passkey and will no longer make one. */
async function resume(
  rpId: string,
  { challenge, credential }: Unanswered,
): Promise<Session | undefined> {
  try {
    return await api.addPasskey(challenge, credential);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 400) throw error;
    return error.reason === 'passkeyAlreadyAdded'
      ? signInWithPasskey(rpId, credential.id)
      : undefined;
  }
}

/** A second try under the same name finishes the first, so a lost answer makes no second account. */
export async function signUpWithPasskey(rpId: string, name: string): Promise<Session> {
  const earlier: Unanswered | null = await AsyncStorage.getItem(COPY_KEYS.signUp)
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(ignore);
  const resumes = earlier?.name === name && Date.now() - earlier.at < RESUME_WITHIN_MS;
  const resumed = resumes && (await resume(rpId, earlier));
  if (resumed) return resumed;

  const options = await api.passkeyOptions<CreationOptions>(name);
  const { challenge } = options;
  const credential = await createCredential(options);
  const sent: Unanswered = { name, at: Date.now(), challenge, credential };
  await AsyncStorage.setItem(COPY_KEYS.signUp, JSON.stringify(sent)).catch(ignore);
  return (await api.addPasskey(challenge, credential))!;
}
