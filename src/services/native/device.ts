import * as LocalAuthentication from 'expo-local-authentication';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import Share from 'react-native-share';

import type { Biometrics, DeviceServices, MessageSharing, Network } from '../device';
import { layoutDirection } from './layout-direction';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { pinnedConnection } from './pinned-connection';
import { scanner } from './scanner';
import { cacheStorage, secureStorage } from './storage';

const biometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  async authenticate(promptMessage, cancelLabel) {
    // The app's own PIN is the fallback, not the phone's passcode.
    const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
    return (await LocalAuthentication.authenticateAsync(options)).success;
  },
};

const network: Network = {
  isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
  subscribe(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};

const messageSharing: MessageSharing = {
  async shareMessage(message, imageDataUri) {
    // Without useInternalStorage, Android 11 and later cannot share a data URI.
    await Share.open({ message, url: imageDataUri, useInternalStorage: true, failOnCancel: false });
  },
};

export const nativeDeviceServices: DeviceServices = {
  secureStorage,
  cacheStorage,
  biometrics,
  network,
  pinnedConnection,
  scanner,
  DateTimePicker: NativeDateTimePicker,
  messageSharing,
  layoutDirection,
};
