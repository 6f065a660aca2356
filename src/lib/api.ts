import { ApiError, createApiClient, createHttpClient, hasErrorCode } from '@core/api/client';

import { isOnlineStatus, useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

import { connectToBox } from './connection';
import { eraseEnrollment } from './enrollment';

/** Returns what a request to the box needs. Throws unreachable while there is no tunnel. */
export function getBoxEndpoint(): { baseUrl: string; token: string } {
  const { baseUrl } = useConnectionStore.getState();
  const token = useSessionStore.getState().enrollment?.token;
  if (!baseUrl || !token) throw new ApiError('unreachable', 'No tunnel to the box is open.');
  return { baseUrl, token };
}

export function handleRequestError(error: unknown): void {
  if (hasErrorCode(error, 'device_revoked')) void eraseEnrollment({ wasRevoked: true });
  const isOnline = isOnlineStatus(useConnectionStore.getState().status);
  if (isOnline && hasErrorCode(error, 'unreachable')) void connectToBox();
}

export const api = createApiClient(() => {
  const { baseUrl, token } = getBoxEndpoint();
  return createHttpClient(baseUrl, token);
}, handleRequestError);
