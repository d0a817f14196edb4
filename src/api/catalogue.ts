import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import type { Schemas } from './types';

const CATALOGUE_STALE_TIME_MS = 5 * 60_000;

export type Catalogue = Schemas['CatalogueResponse'];

export function useCatalogueQuery(): UseQueryResult<Catalogue> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: () => api.request('get', '/catalogue'),
    staleTime: CATALOGUE_STALE_TIME_MS,
  });
}
