import {revokeToken} from '../api/account';
import {api} from '../api/base';
import {currentToken, setCredentials} from '../api/http';
import {tokenStore} from '../services/device/tokenStore';
import type {TokenSlot} from '../services/device/types';
import {eventFollowed} from './connection';
import type {AppThunk} from './createStore';
import {sessionChanged, signedOut} from './sessionSlice';

const adopt =
  (token: string, slot: TokenSlot): AppThunk =>
  dispatch => {
    setCredentials({
      token,
      onRefused({reason}) {
        if (reason === 'unauthorized') {
          void dispatch(endSession());
        } else if (reason === 'suspended') {
          dispatch(api.util.invalidateTags(['Me']));
        }
      },
    });
    dispatch(sessionChanged(slot));
  };

const forget = (): AppThunk => dispatch => {
  setCredentials(null);
  dispatch(sessionChanged(null));
  dispatch(eventFollowed(null));
  dispatch(api.util.resetApiState());
};

/** Takes up the saved session: a person's, or else this screen's as a paired TV. */
export const restoreSession = (): AppThunk<Promise<void>> => async dispatch => {
  for (const slot of ['user', 'display'] as const) {
    const token = await tokenStore.read(slot);
    if (token) {
      return dispatch(adopt(token, slot));
    }
  }
  dispatch(forget());
};

export const startSession =
  (token: string, slot: TokenSlot = 'user'): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await tokenStore.save(slot, token);
    if (getState().session.slot) {
      dispatch(forget());
    }
    dispatch(adopt(token, slot));
  };

/** Forgets the token and everything fetched with it, as when the server has ended the session. */
export const endSession =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {slot} = getState().session;
    if (slot) {
      dispatch(forget());
      await tokenStore.clear(slot);
      await dispatch(restoreSession());
    }
  };

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export const signOut = (): AppThunk<Promise<void>> => dispatch => {
  const token = currentToken();
  if (token) {
    revokeToken(token).catch(() => undefined);
  }
  dispatch(signedOut());
  return dispatch(endSession());
};
