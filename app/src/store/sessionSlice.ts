import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TokenSlot} from '../services/device/types';

interface SessionState {
  /** False until the token store has been read. */
  ready: boolean;
  /** Whose token is in use: a person's, a paired TV's, or nobody's. */
  slot: TokenSlot | null;
  /** Goes up with every change of token, which itself stays out of the store. */
  serial: number;
  /** Someone was signed in since launch, so Sign in is offered before the age gate. */
  returning: boolean;
  /** The last session ended by signing out, not by being refused. */
  leftOnPurpose: boolean;
}

const initialState: SessionState = {
  ready: false,
  slot: null,
  serial: 0,
  returning: false,
  leftOnPurpose: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, {payload}: PayloadAction<TokenSlot | null>) => ({
      ready: true,
      slot: payload,
      serial: state.serial + 1,
      returning: state.returning || payload === 'user',
      leftOnPurpose: state.leftOnPurpose && payload !== 'user',
    }),
    signedOut: state => ({...state, leftOnPurpose: true}),
  },
  selectors: {
    selectSignedIn: ({slot}): boolean => slot === 'user',
  },
});

export const {sessionChanged, signedOut} = sessionSlice.actions;
export const {selectSignedIn} = sessionSlice.selectors;
