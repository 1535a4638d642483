// The signed-in device's half of signing in by code.
import type { CodeState, SignInCode } from '@receipt-splitting/client';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client';
import { CODE_POLL_MS } from './signIn';

export function useNewCode(): UseMutationResult<SignInCode, Error, void> {
  return useMutation({ mutationFn: () => api.createSignInCode() });
}

export function useCodeState({ code }: SignInCode): CodeState {
  const { data } = useQuery({
    queryKey: ['sign-in-code', code],
    queryFn: () => api.signInCode(),
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.state !== 'none' && CODE_POLL_MS,
  });
  return data?.state ?? 'shown';
}

export function useApproval(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (checkNumber: string) => api.approveSignIn(checkNumber) });
}

/** If the call is lost, the code still expires, and nobody is there to approve it. */
export function withdrawCode(): void {
  api.deleteSignInCode().catch(() => undefined);
}
