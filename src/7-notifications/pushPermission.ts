import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '../api/queries';
import { useAdapters } from '../platform/AdaptersContext';

const PERMISSION_KEY = ['pushPermission'];

/** Checked again on each return to the foreground, since the user can change it in the system settings. */
export function usePushPermissionQuery(): UseQueryResult<boolean> {
  const { pushGateway } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.checkPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRequestPushPermissionMutation(): Mutation<boolean> {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: isPermitted => queryClient.setQueryData(PERMISSION_KEY, isPermitted),
  });
}
