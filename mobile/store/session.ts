import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@domain/accounts/user';
import type { SignOutCause } from '@/services/api/accessTokens';
import type { StoredSession } from '@/services/auth/storedSession';

export interface SessionState extends StoredSession {
  status: 'loading' | 'signedOut' | 'signedIn';
}

const slice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'loading' }),
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<StoredSession>): SessionState => ({
      ...payload,
      status: payload.user ? 'signedIn' : 'signedOut',
    }),
    /** Also saved on the device. Ignored for anybody but the person signed in. */
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const sessionReducer = slice.reducer;
export const { sessionChanged, userUpdated } = slice.actions;

/** The server no longer accepts this account's session. */
export const sessionRefused = createAction<{ userId: string; cause: SignOutCause }>('session/refused');
