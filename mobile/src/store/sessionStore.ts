import { create } from 'zustand';
import { revokeCurrentSession } from '../api/auth';
import { setCredentials, type Credentials } from '../api/client';
import { closeSocket, openSocket } from '../api/socket';
import { getServices } from '../services';
import type { Unsubscribe } from '../services/device';
import { logError } from '../utils/errors';
import { dismissScreenFeedback } from './feedbackStore';
import { clearCache } from './query/persistentCache';
import { clearQueries } from './query/queryStore';

/** `keychainError` retains the stored token: it is read again when the app becomes active. */
export type SessionStatus = 'restoring' | 'keychainError' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  /** Whether the backend, rather than the user of this phone, ended the last session. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  wasRevoked: false,
}));

let pendingRestore: Promise<void> | null = null;

export function isSignedIn(): boolean {
  return useSessionStore.getState().status === 'signedIn';
}

export function onSessionStatus(status: SessionStatus, listener: () => void): Unsubscribe {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.status === status && previousState.status !== status) listener();
  });
}

function activateSession(token: string): void {
  const credentials: Credentials = {
    token,
    onRevoked: () => clearSession({ wasRevoked: true }).catch(logError),
  };
  setCredentials(credentials);
  openSocket(credentials);
  useSessionStore.setState({ status: 'signedIn' });
}

async function loadStoredToken(): Promise<void> {
  try {
    const token = await getServices().tokenStorage.readToken();
    if (token) activateSession(token);
    else useSessionStore.setState({ status: 'signedOut' });
  } catch (error) {
    logError(error);
    useSessionStore.setState({ status: 'keychainError' });
  }
}

/** Idempotent. A handler that runs with no screen mounted awaits it before its first request. */
export async function restoreSession(): Promise<void> {
  const { status } = useSessionStore.getState();
  if (status === 'signedIn' || status === 'signedOut') return;
  pendingRestore ??= loadStoredToken().finally(() => (pendingRestore = null));
  await pendingRestore;
}

export async function startSession(token: string): Promise<void> {
  await getServices().tokenStorage.writeToken(token);
  activateSession(token);
}

/** Deletes the token and every cached row, image and file from the phone. */
export async function clearSession({ wasRevoked = false } = {}): Promise<void> {
  const { tokenStorage, imageCache, files } = getServices();
  setCredentials(null);
  closeSocket();
  clearQueries();
  dismissScreenFeedback();
  useSessionStore.setState({ status: 'signedOut', wasRevoked });
  await Promise.all([
    tokenStorage.deleteToken(),
    clearCache(),
    imageCache.clearImages(),
    files.clearFiles(),
  ]);
}

/** Requires a connection: the backend would keep ringing a phone that it had not signed out. */
export async function signOut(): Promise<void> {
  await revokeCurrentSession();
  await clearSession();
}
