import { useDispatch, useSelector, useStore } from 'react-redux';

import type { User } from '../api/types';
import { createRequiredContext } from '../platform/createRequiredContext';

import type { AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns null for a visitor. */
export function useUser(): User | null {
  return useAppSelector(state => state.session.user);
}

/** `useSignedInUser` is available below `RequireUser`. */
export const [SignedInUserContext, useSignedInUser] = createRequiredContext<User>('SignedInUserContext');
