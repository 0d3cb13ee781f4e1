import { createSlice } from '@reduxjs/toolkit';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

export const authSlice = createSlice({
  name: 'auth',
  initialState: (): AuthState => ({ status: 'restoring' }),
  reducers: {
    signedIn: (): AuthState => ({ status: 'signedIn' }),
    signedOut: (): AuthState => ({ status: 'signedOut' }),
    /** The session ended without the user's action. */
    sessionExpired: (): AuthState => ({ status: 'signedOut' }),
  },
});

export const { signedIn, signedOut, sessionExpired } = authSlice.actions;
