import type { User } from '@receipt-splitting/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { beginSession, rememberUser, useSession } from '@/store/session';
import { api } from './client';

const ACCOUNT_KEY = ['account'];

type AccountChanges = Pick<User, 'displayName' | 'defaultPayHandle'>;

/** The stand-in sign-in, where the typed name is also the account's subject. */
export function useLocalSignIn(): UseMutationResult<{ token: string; user: User }, Error, string> {
  return useMutation({
    mutationFn: (name: string) =>
      api.signIn({ provider: 'local', subject: name, displayName: name }),
    onSuccess: beginSession,
  });
}

/** The remembered account, brought up to date from the server. */
export function useAccount(): User | null {
  const user = useSession((state) => state.user);
  const { data } = useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => api.me(), enabled: !!user });
  useEffect(() => {
    if (data) rememberUser(data);
  }, [data]);
  return user;
}

export function useSaveAccount(): UseMutationResult<User, Error, AccountChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: AccountChanges) => api.updateMe(changes),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      queryClient.setQueryData(ACCOUNT_KEY, user);
    },
  });
}
