import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getSubject } from '../api/applications';
import { useCatalogueQuery } from '../api/catalogue';

import { hasUnsentChanges } from './draft';
import { useOptionalDraftServices } from './DraftsProvider';

export interface DraftSummary {
  id: string;
  serviceId: string;
  serviceNameAr: string;
  serviceNameEn: string;
  subject: string | null;
  updatedAt: string;
}

/** The drafts with changes that only this device has, which the server's lists cannot show. */
export function useDeviceDrafts(): DraftSummary[] {
  const drafts = useOptionalDraftServices()?.store.drafts;
  const services = useCatalogueQuery().data?.services;
  // A list that is covered by the form must not render on each keystroke.
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (drafts && isFocused ? drafts.subscribe(listener) : () => undefined),
    [drafts, isFocused],
  );
  const entries = useSyncExternalStore(subscribe, () => drafts?.getEntries());

  return useMemo(
    () =>
      Object.values(entries ?? {}).flatMap(draft => {
        const service = services?.find(({ id }) => id === draft.serviceId);
        if (!service || draft.isResubmission || !hasUnsentChanges(draft)) {
          return [];
        }
        return {
          id: draft.id,
          serviceId: service.id,
          serviceNameAr: service.nameAr,
          serviceNameEn: service.nameEn,
          subject: getSubject(service, draft.values),
          updatedAt: draft.savedAt,
        };
      }),
    [entries, services],
  );
}
