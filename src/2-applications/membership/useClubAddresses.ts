import { useApplicationQuery, useApplicationsQuery } from '../../api/applications';
import { useMembershipsQuery } from '../../api/licences';
import type { ServiceDefinition } from '../../api/types';
import { getPartValues, getText } from '../../components/form/validation';

type Address = Record<string, string>;

/** Each club's address by its key: from the user's latest request, from a membership, or from the catalogue. */
export function useClubAddresses(definition: ServiceDefinition): Map<string, Address | null> {
  const clubs = definition.fields.find(({ key }) => key === 'club')?.options ?? [];
  const memberships = useMembershipsQuery().data ?? [];
  const latestId = useApplicationsQuery('all').data?.find(
    ({ memberName, reference }) => memberName !== null && reference !== null,
  )?.id;
  const latest = useApplicationQuery(latestId ?? '', { enabled: latestId !== undefined }).data;

  const addresses = new Map(clubs.map(({ key, address }) => [key, address]));
  memberships.forEach(({ clubKey, address }) => addresses.set(clubKey, address));
  if (latest) {
    addresses.set(getText(latest.values, 'club'), getPartValues(latest.values, 'address'));
  }
  return addresses;
}
