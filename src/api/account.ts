import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setUser, updateUser } from '../store/session';

import { useApiClient } from './ApiClient';
import { getUserQueryKey, type Mutation, useUserQuery } from './queries';
import type { ProviderName, Schemas, User } from './types';

const ACCOUNT_KEY = 'account';

/** Resolves to null if the user cancels at the provider. */
export function useSignInMutation(): Mutation<User | null, ProviderName> {
  const api = useApiClient();
  const { signIn } = useAdapters();
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.settings.language);
  return useMutation({
    mutationFn: async provider => {
      const { nonce } = await api.request('post', '/auth/nonce');
      const idToken = await signIn.authorize(provider, nonce);
      if (idToken === null) {
        return null;
      }
      const session = await api.request('post', '/auth/session', {
        body: { provider, idToken, nonce, language },
      });
      await api.tokenManager.setTokens(session);
      dispatch(setUser(session.user));
      return session.user;
    },
  });
}

/** Keeps the stored user current, and tells the server which language to write its messages in. */
export function useAccountSynchronization(): void {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.settings.language);
  const queryClient = useQueryClient();
  const { data: fetchedUser } = useUserQuery(
    [ACCOUNT_KEY, language],
    async () => {
      const user = await api.request('get', '/me');
      if (user.language === language) {
        return user;
      }
      const updatedUser = await api.request('put', '/me/language', { body: { language } });
      // Some responses, such as a reviewer's saved replies, follow the stored language.
      void queryClient.invalidateQueries({
        queryKey: getUserQueryKey(user.id),
        predicate: ({ queryKey }) => !queryKey.includes(ACCOUNT_KEY),
      });
      return updatedUser;
    },
    { meta: { isPersisted: false }, gcTime: 0 },
  );
  useEffect(() => {
    if (fetchedUser) {
      dispatch(updateUser(fetchedUser));
    }
  }, [dispatch, fetchedUser]);
}

export function useUpdateProfileMutation(): Mutation<User, Schemas['ProfileRequest']> {
  const api = useApiClient();
  return useAccountMutation(body => api.request('put', '/me/profile', { body }));
}

export function useSendMobileCodeMutation(): Mutation<void> {
  const api = useApiClient();
  return useMutation({ mutationFn: () => api.request('post', '/me/mobile/code') });
}

export function useVerifyMobileCodeMutation(): Mutation<User, string> {
  const api = useApiClient();
  return useAccountMutation(code => api.request('post', '/me/mobile/verify', { body: { code } }));
}

function useAccountMutation<Variables>(
  mutate: (variables: Variables) => Promise<User>,
): Mutation<User, Variables> {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: mutate, onSuccess: user => dispatch(updateUser(user)) });
}
