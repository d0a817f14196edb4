import { useMutation, useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { useApiClient } from '../api/ApiClient';
import { getUserQueryKey, type Mutation } from '../api/queries';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { useAdapters } from '../platform/AdaptersContext';
import { getUserDirectory } from '../platform/userDirectory';
import { useAppDispatch } from '../store/hooks';
import { setUser } from '../store/session';

/** Revokes the session, and deletes the user's tokens, cache, drafts and files from the device. */
export function useSignOutMutation(userId: string): Mutation<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const draftServices = useOptionalDraftServices();
  const { fileStorage } = useAdapters();

  return useMutation({
    mutationFn: async () => {
      // Offline, the device still forgets the tokens, and the server's session expires unused.
      await api.request('delete', '/auth/session').catch(noop);
      await api.tokenManager.clearTokens();
      await draftServices?.store.removeAllDrafts();
      await fileStorage.remove(getUserDirectory(userId));
      dispatch(setUser(null));
      queryClient.removeQueries({ queryKey: getUserQueryKey(userId) });
    },
  });
}
