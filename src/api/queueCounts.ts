import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { useUserQuery } from './queries';
import type { Schemas } from './types';

export function useQueueCountsQuery(): UseQueryResult<Schemas['QueueCounts']> {
  const api = useApiClient();
  return useUserQuery(['queueCounts'], () => api.request('get', '/review/queue/counts'));
}
