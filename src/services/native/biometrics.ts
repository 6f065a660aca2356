import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from '../device';

export const biometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  async authenticate(promptMessage, cancelLabel) {
    // The app's own PIN is the fallback, not the phone's passcode.
    const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
    return (await LocalAuthentication.authenticateAsync(options)).success;
  },
};
