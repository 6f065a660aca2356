import { addNetworkStateListener, type NetworkStateType } from 'expo-network';

import { PinnedTunnel } from '../../../modules/pinned-tunnel';
import type { Network } from '../device';

export const network: Network = {
  // expo-network reports the default network, which is cellular if the Wi-Fi has no internet.
  isOnWifi: () => PinnedTunnel.hasWifi(),
  subscribe(listener) {
    let previousType: NetworkStateType | undefined;
    // Android also sends an event for each change of signal strength or bandwidth.
    const subscription = addNetworkStateListener(({ type }) => {
      if (type === previousType) return;
      previousType = type;
      listener();
    });
    return () => subscription.remove();
  },
};
