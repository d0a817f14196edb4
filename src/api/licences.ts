import { type QueryKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import { v4 as createUuid } from 'uuid';

import { useSignedInUser } from '../store/hooks';

import { type ApiClient, useApiClient } from './ApiClient';
import { getApplicationKey } from './applications';
import { type RemoteFile, useFetchLocalFile } from './files';
import {
  getUserQueryKey,
  type Mutation,
  type PagedQuery,
  type QueryOptions,
  useUserMutation,
  useUserPagedQuery,
  useUserQuery,
} from './queries';
import type { Application, Licence, Schemas } from './types';

export type LicenceItem = Schemas['LicenceItem'];
export type LicenceFilter = Schemas['LicenceFilter'];
export type Membership = Schemas['MembershipResponse'];

function getLicenceKey(id: string): QueryKey {
  return ['licence', id];
}

function fetchLicence(api: ApiClient, id: string): Promise<Licence> {
  return api.request('get', '/licences/{licence_id}', { path: { licence_id: id } });
}

export function getLicenceFile(licence: Licence): RemoteFile {
  return { url: licence.pdfUrl, name: `${licence.number}.pdf`, mime: 'application/pdf' };
}

export function useLicenceQuery(id: string): UseQueryResult<Licence> {
  const api = useApiClient();
  return useUserQuery(getLicenceKey(id), () => fetchLicence(api, id));
}

export function useLicencesQuery(filter: LicenceFilter): PagedQuery<LicenceItem> {
  const api = useApiClient();
  return useUserPagedQuery(['licences', filter], cursor =>
    api.request('get', '/licences', { query: { filter, cursor } }),
  );
}

/** Stores the details and the PDF of each item in the background, so that the licence opens offline. */
export function useLicencePrefetch(items: LicenceItem[] = []): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const userId = useSignedInUser().id;
  const fetchLocalFile = useFetchLocalFile();

  async function prefetchLicences(): Promise<null> {
    for (const item of items) {
      const queryKey = getUserQueryKey(userId, ...getLicenceKey(item.id));
      const cached = queryClient.getQueryData<Licence>(queryKey);
      const licence =
        cached && isMatch(cached, item)
          ? cached
          : await queryClient.fetchQuery({
              queryKey,
              queryFn: () => fetchLicence(api, item.id),
              staleTime: 0,
            });
      if (licence.state !== 'revoked') {
        await fetchLocalFile(getLicenceFile(licence));
      }
    }
    return null;
  }

  // As a query, it pauses while the app is offline and runs again after a failure.
  useUserQuery(['licencePrefetch', items], prefetchLicences, { gcTime: 0, meta: { isPersisted: false } });
}

export function useMembershipsQuery(options?: QueryOptions<Membership[]>): UseQueryResult<Membership[]> {
  const api = useApiClient();
  return useUserQuery(['memberships'], () => api.request('get', '/memberships'), options);
}

/** Takes a licence's id. Resolves to its open renewal, or to a new prefilled draft. */
export function useRenewalMutation(): Mutation<Application, string> {
  const api = useApiClient();
  return useUserMutation(
    licenceId =>
      api.request('post', '/licences/{licence_id}/renewal', {
        path: { licence_id: licenceId },
        body: { id: createUuid() },
      }),
    getApplicationKey,
  );
}
