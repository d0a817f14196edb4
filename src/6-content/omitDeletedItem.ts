import { hasErrorCode } from '../api/ApiError';
import type { QueryState } from '../components/QueryView';

/** Drops the cached copy of an item that the server no longer has. */
export function omitDeletedItem<Item>(query: QueryState<Item>): QueryState<Item> {
  return hasErrorCode(query.error, 'not_found') ? { ...query, data: undefined } : query;
}
