import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../api/types';

export interface SessionState {
  user: User | null;
  /** The server ended the session, as opposed to the user signing out. */
  isExpired: boolean;
}

const initialState: SessionState = { user: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser: (_state, action: PayloadAction<User | null>) => ({ user: action.payload, isExpired: false }),
    /** Ignores a response that arrives after its user has left. */
    updateUser(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    },
    expireSession: () => ({ user: null, isExpired: true }),
  },
});

export const { setUser, updateUser, expireSession } = sessionSlice.actions;
