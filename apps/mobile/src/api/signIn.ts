import type { Session } from '@receipt-splitting/client';
import type { SignInOptions } from '@receipt-splitting/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SignInFailure, type Provider } from '@/signIn/failure';
import { createPasskey, passkeyCredentials } from '@/signIn/passkeys';
import { providerCredentials } from '@/signIn/providers';
import { beginSession } from '@/store/session';
import { api } from './client';

/** With the stand-in, the typed name is also the account's subject. */
export type SignInAttempt = { method: Provider } | { method: 'local' | 'newPasskey'; name: string };

const optionsQuery = { queryKey: ['sign-in-options'], queryFn: () => api.signInOptions() };

export function useSignInOptions(): SignInOptions | undefined {
  return useQuery(optionsQuery).data;
}

export function useSignIn(): UseMutationResult<Session | undefined, Error, SignInAttempt> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (attempt: SignInAttempt) => {
      if ('name' in attempt) {
        const { method, name } = attempt;
        return method === 'local'
          ? api.signIn({ provider: 'local', subject: name, displayName: name })
          : createPasskey(name);
      }
      const options = await queryClient.ensureQueryData(optionsQuery);
      const { method } = attempt;
      return api.signIn(
        await (method === 'passkey'
          ? passkeyCredentials(options)
          : providerCredentials(method, options)),
      );
    },
    onSuccess: (session) => session && beginSession(session),
  });
}

/** What to tell someone about a sign-in or passkey that did not go through. */
export function useFailureText(error: Error | null): string | undefined {
  const { t } = useTranslation('account');
  if (!(error instanceof SignInFailure)) return error?.message;
  return t(`failure.${error.kind}`, { provider: t(`provider.${error.provider}`) });
}
