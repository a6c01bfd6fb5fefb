import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  SIGNED_OUT,
  type DeviceState,
  type Session,
} from '../services/deviceStorage';
import { sessionEnded, signedIn } from './actions';

type SessionState = Pick<DeviceState, 'session' | 'token'>;

const initialState: SessionState = { session: SIGNED_OUT, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionUpdated(state, { payload: session }: PayloadAction<Session>) {
      state.session = session;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, { payload: { user, token } }) => ({
        session: { status: 'signedIn', user },
        token,
      }))
      .addCase(sessionEnded, (_, { payload: session }) => ({
        session,
        token: null,
      })),
});

export const { sessionUpdated } = sessionSlice.actions;
