import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { useUserQuery } from './queries';
import type { Licence } from './types';

export function useLicenceQuery(id: string): UseQueryResult<Licence> {
  const api = useApiClient();
  return useUserQuery(['licence', id], () =>
    api.request('get', '/licences/{licence_id}', { path: { licence_id: id } }),
  );
}
