import { Image } from 'expo-image';

import type { Schemas } from '@core/api/types';

import { getServices } from '@/services';
import { type Enrollment, useSessionStore } from '@/stores/session';

import { removeAppLock } from './app-lock';
import { createSecret } from './crypto';
import { queryClient, SESSION_QUERY_KEY } from './query-client';

const STORAGE_KEY = 'enrollment';
const MAX_LOCAL_ADDRESS_COUNT = 4;

export async function readEnrollment(): Promise<Enrollment | null> {
  return JSON.parse((await getServices().secureStorage.read(STORAGE_KEY)) ?? 'null');
}

async function saveEnrollment(enrollment: Enrollment): Promise<void> {
  await getServices().secureStorage.write(STORAGE_KEY, JSON.stringify(enrollment));
  useSessionStore.setState({ enrollment, wasRevoked: false });
}

function mergeAddresses(...addressLists: string[][]): string[] {
  return [...new Set(addressLists.flat())].slice(0, MAX_LOCAL_ADDRESS_COUNT);
}

/** Replaces any earlier enrollment. address is the one that answered the join request. */
export async function enrollDevice(
  { token, ...session }: Schemas['JoinResponse'],
  address: string,
): Promise<void> {
  await eraseEnrollment();
  queryClient.setQueryData(SESSION_QUERY_KEY, session);
  await saveEnrollment({
    token,
    fingerprint: session.certFingerprint,
    localAddresses: mergeAddresses([address], session.localAddresses),
    relayAddress: session.relayAddress,
    cacheKey: createSecret(),
  });
}

/** Puts localAddresses ahead of the known ones. An omitted relayAddress stays unchanged. */
export async function updateAddresses(
  localAddresses: string[],
  relayAddress?: string | null,
): Promise<void> {
  const { enrollment } = useSessionStore.getState();
  if (!enrollment) return;
  const updated = {
    ...enrollment,
    localAddresses: mergeAddresses(localAddresses, enrollment.localAddresses),
    relayAddress: relayAddress === undefined ? enrollment.relayAddress : relayAddress,
  };
  if (JSON.stringify(updated) !== JSON.stringify(enrollment)) await saveEnrollment(updated);
}

/** Removes the token, the PIN and all cached site data from this phone. */
export async function eraseEnrollment({ wasRevoked = false } = {}): Promise<void> {
  const { secureStorage, cacheStorage, documents, filePicker } = getServices();
  useSessionStore.setState({ enrollment: null, wasRevoked });
  queryClient.clear();
  documents.removeSharedFiles();
  filePicker.removePickedFiles();
  await Promise.all([
    secureStorage.remove(STORAGE_KEY),
    removeAppLock(),
    cacheStorage.remove(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
