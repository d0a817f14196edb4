import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import noop from 'lodash/noop';

import { useApiClient } from '../api/ApiClient';
import { getUserQueryKey, type Mutation } from '../api/queries';
import { showToast } from '../components/toast';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { useAdapters } from '../platform/AdaptersContext';
import { getUserDirectory } from '../platform/userDirectory';
import { useAppDispatch } from '../store/hooks';
import { setUser } from '../store/session';
import { getInputPath, removeUnsentInputs } from '../store/unsentInputs';

const REVOCATION_TIMEOUT_MS = 3000;

/** If the server is unreachable, the device still forgets the user, and the session expires unused. */
export function useSignOutMutation(userId: string): Mutation<void> {
  const api = useApiClient();
  const clearUserData = useClearUserData(userId);
  return useMutation({
    mutationFn: async () => {
      await Promise.race([
        api.request('delete', '/auth/session').catch(noop),
        new Promise<void>(resolve => setTimeout(resolve, REVOCATION_TIMEOUT_MS)),
      ]);
      await clearUserData();
    },
  });
}

export function useDeleteAccountMutation(userId: string): Mutation<void> {
  const api = useApiClient();
  const clearUserData = useClearUserData(userId);
  return useMutation({
    mutationFn: async () => {
      await api.request('delete', '/me');
      await clearUserData();
    },
    onSuccess: () => showToast(t('settings.deletion.done')),
  });
}

/** Returns a function that deletes the user's tokens, cache, drafts and files from the device. */
function useClearUserData(userId: string): () => Promise<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const draftServices = useOptionalDraftServices();
  const { fileStorage } = useAdapters();
  return async () => {
    await api.tokenManager.clearTokens();
    await draftServices?.store.removeAllDrafts();
    await fileStorage.remove(getUserDirectory(userId));
    dispatch(setUser(null));
    dispatch(removeUnsentInputs(getInputPath(userId)));
    queryClient.removeQueries({ queryKey: getUserQueryKey(userId) });
  };
}
