import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector, useAppStore, useSignedInUser } from './hooks';
import {
  getInputPath,
  hasUnsentInputs,
  type InputKey,
  removeUnsentInputs,
  setUnsentInputs,
} from './unsentInputs';

/** The signed-in user's unsent input. It survives a session expiry and a restart, until sign-out. */
interface UnsentInputStore {
  getInput<Input>(key: InputKey): Input | undefined;
  setInput(key: InputKey, input: unknown): void;
  hasInputs(keyPrefix: InputKey): boolean;
  removeInputs(keyPrefix: InputKey): void;
}

export function useUnsentInputStore(): UnsentInputStore {
  const store = useAppStore();
  const user = useSignedInUser();
  const getPath = (key: InputKey): string => getInputPath(user.id, ...key);
  return {
    getInput: <Input>(key: InputKey) => store.getState().unsentInputs[getPath(key)] as Input | undefined,
    // Redux freezes its state, and react-hook-form mutates its values in place.
    setInput: (key, input) => store.dispatch(setUnsentInputs({ [getPath(key)]: cloneDeep(input) })),
    hasInputs: keyPrefix => hasUnsentInputs(store.getState().unsentInputs, getPath(keyPrefix)),
    removeInputs: keyPrefix => store.dispatch(removeUnsentInputs(getPath(keyPrefix))),
  };
}

/** Re-renders when the result of `selector` changes by identity. */
export function useUnsentInputSelector<Result>(selector: (store: UnsentInputStore) => Result): Result {
  const store = useUnsentInputStore();
  return useAppSelector(() => selector(store));
}

/** Stores `input` under `key` whenever its identity changes, and removes it if it equals `emptyInput`. */
export function useStoreUnsentInput<Input>(key: InputKey, input: Input, emptyInput: Input): void {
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
