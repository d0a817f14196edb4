import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

/** What staff have typed and not sent, by a path that starts with the user's id. */
export type UnsentInputsState = Record<string, unknown>;

export type InputKey = readonly (string | number | undefined)[];

const initialState: UnsentInputsState = {};

export function getInputPath(userId: string, ...key: InputKey): string {
  return `${[userId, ...key].join('/')}/`;
}

export function hasUnsentInputs(state: UnsentInputsState, pathPrefix: string): boolean {
  return Object.keys(state).some(path => path.startsWith(pathPrefix));
}

export const unsentInputsSlice = createSlice({
  name: 'unsentInputs',
  initialState,
  reducers: {
    setUnsentInputs: (state, action: PayloadAction<UnsentInputsState>) => ({ ...state, ...action.payload }),
    removeUnsentInputs: (state, { payload: pathPrefix }: PayloadAction<string>) =>
      omitBy(state, (_input, path) => path.startsWith(pathPrefix)),
  },
});

export const { setUnsentInputs, removeUnsentInputs } = unsentInputsSlice.actions;
