import { AppState } from 'react-native';

import { PinnedTunnel } from '../../../modules/pinned-tunnel';
import type { PinnedConnection } from '../device';

function splitAddress(address: string): [host: string, port: number] {
  const separatorIndex = address.lastIndexOf(':');
  const host = address.slice(0, separatorIndex).replace(/^\[|\]$/g, '');
  return [host, Number(address.slice(separatorIndex + 1))];
}

function waitForAppStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

export const pinnedConnection: PinnedConnection = {
  async readFingerprint({ address, isLocal }) {
    const probeAddress = () => PinnedTunnel.readFingerprint(...splitAddress(address), isLocal);
    try {
      return await probeAddress();
    } catch (error) {
      // The first probe on iOS times out behind the prompt for local network access, during which
      // the app is inactive.
      if (AppState.currentState !== 'inactive') throw error;
      await waitForAppStateChange();
      return probeAddress();
    }
  },
  async openTunnel({ address, isLocal }, fingerprint) {
    const port = await PinnedTunnel.open(...splitAddress(address), isLocal, fingerprint);
    return `http://127.0.0.1:${port}`;
  },
};
