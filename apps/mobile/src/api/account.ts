import type { User } from '@receipt-splitting/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createPasskey } from '@/signIn/passkeys';
import { endSession, updateUser, useSession } from '@/store/session';
import { api } from './client';

const ACCOUNT_KEY = ['account'];

type AccountChanges = Pick<User, 'displayName' | 'defaultPayHandle'>;

/** The remembered account, brought up to date from the server. */
export function useAccount(): User | null {
  const user = useSession((state) => state.user);
  useQuery({
    queryKey: ACCOUNT_KEY,
    enabled: user !== null,
    queryFn: async ({ signal }) => {
      const fresh = await api.me();
      if (!signal.aborted) updateUser(fresh);
      return fresh;
    },
  });
  return user;
}

export function useSaveAccount(): UseMutationResult<User, Error, AccountChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: AccountChanges) => api.updateMe(changes),
    onSuccess: async (user) => {
      // A read that began before the save would bring the old values back.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      updateUser(user);
    },
  });
}

export function useAddPasskey(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => createPasskey() });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.deleteMe(), onSuccess: () => endSession() });
}

/** The device forgets its token even when the server cannot be told to revoke it. */
export function signOut(): void {
  api.signOut().catch(() => undefined);
  endSession();
}
