import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

import { createApiClient, createHttpClient } from '@core/api/client';
import { fieldLimits } from '@core/api/generated/limits';

import { getServices } from '@/services';

import { findBoxAddress } from './box-discovery';
import { connectToBox, disconnectFromBox } from './connection';
import { createSecret } from './crypto';
import { enrollDevice } from './enrollment';
import type { JoinTarget } from './invitation';

// One nonce for the app's lifetime, so a retry after a lost reply does not spend the code.
let joinNonce: string | undefined;

function describeDevice(): { deviceName: string; platform: string } {
  const name = deviceName?.trim() || modelName || Platform.OS;
  const characters = [...name].slice(0, fieldLimits.JoinRequest.deviceName.maxLength);
  return { deviceName: characters.join(''), platform: Platform.OS };
}

export async function joinBox({ code, fingerprint, addresses }: JoinTarget): Promise<void> {
  const target = await findBoxAddress({ fingerprint, localAddresses: addresses });
  // The phone has one tunnel, which an existing connection would reclaim during the join.
  disconnectFromBox();
  try {
    const baseUrl = await getServices().pinnedConnection.openTunnel(target, fingerprint);
    joinNonce ??= createSecret();
    const body = { code, nonce: joinNonce, ...describeDevice() };
    const reply = await createApiClient(() => createHttpClient(baseUrl)).post('/join', { body });
    await enrollDevice(reply, target.address);
  } finally {
    void connectToBox();
  }
}
