import type { User } from '@receipt-splitting/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { addPasskey } from '@/signIn/passkeys';
import { endSession, updateUser, useSession } from '@/store/session';
import { api } from './client';

const ACCOUNT_KEY = ['account'];
const PASSKEYS_KEY = ['passkeys'];

type AccountChanges = Partial<Pick<User, 'displayName' | 'defaultPayHandle'>>;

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

/** Whether a single passkey is all that opens the account. */
export function useHasOneWayIn({ provider }: User): boolean {
  const { data } = useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: () => api.countPasskeys(),
    enabled: provider === 'passkey',
  });
  return data?.count === 1;
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: addPasskey,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

/** If the answer is lost, the next call of any kind is told that the account is deleted. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.deleteMe(), onSuccess: () => endSession('deleted') });
}
