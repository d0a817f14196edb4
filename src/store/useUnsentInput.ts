import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { getUserQueryKey } from '../../api/queries';
import { useSignedInUser } from '../../store/hooks';

const UNSENT_INPUT_KEY = 'unsentInput';

/**
 * Input that the server does not have yet. It is stored in the user's query cache, so it survives a session
 * expiry and a restart, is private to that user, and is deleted on sign-out.
 */
interface UnsentInputStore {
  getInput<Input>(key: QueryKey): Input | undefined;
  setInput(key: QueryKey, input: unknown): void;
  hasInputs(keyPrefix: QueryKey): boolean;
  removeInputs(keyPrefix: QueryKey): void;
}

export function useUnsentInputStore(): UnsentInputStore {
  const queryClient = useQueryClient();
  const user = useSignedInUser();
  const getQueryKey = (key: QueryKey): QueryKey => getUserQueryKey(user.id, UNSENT_INPUT_KEY, ...key);
  return {
    getInput: key => queryClient.getQueryData(getQueryKey(key)),
    setInput: (key, input) => queryClient.setQueryData(getQueryKey(key), input),
    hasInputs: keyPrefix => queryClient.getQueriesData({ queryKey: getQueryKey(keyPrefix) }).length > 0,
    removeInputs: keyPrefix => queryClient.removeQueries({ queryKey: getQueryKey(keyPrefix) }),
  };
}

/** Re-renders when the result of `selector` changes by identity. */
export function useUnsentInputSelector<Result>(selector: (store: UnsentInputStore) => Result): Result {
  const store = useUnsentInputStore();
  const queryCache = useQueryClient().getQueryCache();
  // The cache also emits events during a render, but only for other queries.
  const subscribe = useCallback(
    (listener: () => void) =>
      queryCache.subscribe(({ query }) => query.queryKey.includes(UNSENT_INPUT_KEY) && listener()),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => selector(store));
}

/** Stores `input` under `key` whenever its identity changes, and removes it if it equals `emptyInput`. */
export function useStoreUnsentInput<Input>(key: QueryKey, input: Input, emptyInput: Input): void {
  const store = useUnsentInputStore();
  const storeInput = useEffectEvent((changedInput: Input) => {
    if (isEqual(changedInput, emptyInput)) {
      store.removeInputs(key);
    } else {
      store.setInput(key, changedInput);
    }
  });
  useEffect(() => storeInput(input), [input]);
}
