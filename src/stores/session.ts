import { create } from 'zustand';

/** What this phone received when it joined. Kept in secure storage. */
export interface Enrollment {
  token: string;
  fingerprint: string;
  localAddresses: string[];
  relayAddress: string | null;
  /** The secretbox key of the query cache, in hexadecimal. */
  cacheKey: string;
}

/** The PIN and its settings. Kept in secure storage, so a restart does not reset the lockout. */
export interface AppLock {
  salt: string;
  pinHash: string;
  failureCount: number;
  lockedOutAt: number | null;
  /** null turns the lock off. */
  timeoutMinutes: number | null;
  isBiometricsEnabled: boolean;
}

interface SessionState {
  enrollment: Enrollment | null;
  appLock: AppLock | null;
  isLocked: boolean;
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  enrollment: null,
  appLock: null,
  isLocked: false,
  wasRevoked: false,
}));
