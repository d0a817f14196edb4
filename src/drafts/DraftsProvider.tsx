import { focusManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect } from 'react';

import { useApiClient } from '../api/ApiClient';
import { useIsOnline } from '../api/useIsOnline';
import { useAdapters } from '../platform/AdaptersContext';
import { useUser } from '../store/hooks';

import { createDraftServices, type DraftServices, sendUnsentChanges } from './draftServices';

const DraftServicesContext = createContext<DraftServices | null>(null);

/** Loads the signed-in user's drafts, and sends their unsent changes on reconnection and in the foreground. */
export function DraftsProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { fileStorage } = useAdapters();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const { data: services = null } = useQuery({
    queryKey: ['draftServices', userId],
    queryFn: userId ? () => createDraftServices(api, queryClient, fileStorage, userId) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (!services || !isOnline) {
      return undefined;
    }
    void sendUnsentChanges(services);
    return focusManager.subscribe(isFocused => isFocused && sendUnsentChanges(services));
  }, [services, isOnline]);

  return <DraftServicesContext value={services}>{children}</DraftServicesContext>;
}

/** Returns null for a visitor, and until the user's drafts are loaded. */
export function useOptionalDraftServices(): DraftServices | null {
  return useContext(DraftServicesContext);
}

/** Available below `RequireUser`. */
export function useDraftServices(): DraftServices {
  const services = useOptionalDraftServices();
  if (services === null) {
    throw new Error('useDraftServices requires a RequireUser ancestor');
  }
  return services;
}
