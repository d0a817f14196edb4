import type { PersistedClient } from '@tanstack/react-query-persist-client';
import orderBy from 'lodash/orderBy';

/** Android cannot read an AsyncStorage entry above 2 MB, and an Arabic letter takes two bytes. */
export const MAX_CACHE_LENGTH = 900_000;

/** Serializes the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
export function serializeCache(client: PersistedClient): string {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of orderBy(client.clientState.queries, ({ state }) => state.dataUpdatedAt, 'desc')) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
