import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

import { type ApiClient, createApiClient, createHttpClient } from '@core/api/client';
import { fieldLimits } from '@core/api/generated/limits';

import { getServices } from '@/services';

import { findBoxAddress } from './box-discovery';
import { createSecret } from './crypto';
import { enroll } from './enrollment';
import type { JoinTarget } from './invitation';

// One nonce for the app's lifetime, so a retry after a lost reply does not spend the code.
let joinNonce: string | undefined;

export function describeDevice(): { deviceName: string; platform: string } {
  const name = deviceName?.trim() || modelName || Platform.OS;
  const characters = [...name].slice(0, fieldLimits.JoinRequest.deviceName.maxLength);
  return { deviceName: characters.join(''), platform: Platform.OS };
}

/** Returns a client without a token, pinned to fingerprint before anything is sent. */
export async function openAnonymousApi(
  fingerprint: string,
  addresses: string[],
): Promise<{ anonymousApi: ApiClient; address: string }> {
  const target = await findBoxAddress(fingerprint, addresses);
  const baseUrl = await getServices().pinnedConnection.openTunnel(target, fingerprint);
  return {
    anonymousApi: createApiClient(() => createHttpClient(baseUrl)),
    address: target.address,
  };
}

export async function joinBox({ code, fingerprint, addresses }: JoinTarget): Promise<void> {
  const { anonymousApi, address } = await openAnonymousApi(fingerprint, addresses);
  joinNonce ??= createSecret();
  const body = { code, nonce: joinNonce, ...describeDevice() };
  await enroll(await anonymousApi.post('/join', { body }), address);
}
