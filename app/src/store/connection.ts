import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SocketStatus} from '../services/live/LiveSocket';

interface ConnectionState {
  socket: SocketStatus;
  hasNetwork: boolean;
  /** Server time minus device time, in milliseconds. */
  clockOffset: number;
  /** The event whose room the socket should be in. */
  eventId: string | null;
}

const initialState: ConnectionState = {
  socket: 'idle',
  hasNetwork: true,
  clockOffset: 0,
  eventId: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    socketChanged(state, {payload}: PayloadAction<SocketStatus>) {
      state.socket = payload;
    },
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    clockSynced(state, {payload}: PayloadAction<number>) {
      state.clockOffset = payload;
    },
    eventFollowed(state, {payload}: PayloadAction<string | null>) {
      state.eventId = payload;
    },
  },
  selectors: {
    // The socket has the last word: venue Wi-Fi may reach the server and not the internet.
    selectOnline: ({socket, hasNetwork}): boolean =>
      socket === 'connected' || (socket !== 'lost' && hasNetwork),
  },
});

export const {socketChanged, networkChanged, clockSynced, eventFollowed} =
  connectionSlice.actions;
export const {selectOnline} = connectionSlice.selectors;
