/**
 * Device services for the browser preview. These localStorage keys simulate the phone's state:
 * preview.camera = denied, preview.network = cellular, preview.biometrics = enrolled.
 */
import type { DeviceServices } from '@/services/device';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeScannerView } from './FakeScannerView';

const GATEWAY_URL = process.env.EXPO_PUBLIC_GATEWAY_URL ?? location.origin;
const CACHE_KEY = 'preview.cache';

const isOnWifi = () => localStorage.getItem('preview.network') !== 'cellular';

async function callGateway(command: string, parameters: Record<string, string>): Promise<string> {
  const response = await fetch(
    `${GATEWAY_URL}/gateway/${command}?${new URLSearchParams(parameters)}`,
  );
  if (!response.ok) throw new Error(await response.text());
  return response.text();
}

export const previewDeviceServices: DeviceServices = {
  secureStorage: {
    read: async (key) => localStorage.getItem(`preview.secure.${key}`),
    write: async (key, value) => localStorage.setItem(`preview.secure.${key}`, value),
    remove: async (key) => localStorage.removeItem(`preview.secure.${key}`),
  },
  cacheStorage: {
    async read() {
      const content = localStorage.getItem(CACHE_KEY);
      return content === null ? null : Uint8Array.fromBase64(content);
    },
    write: async (content) => localStorage.setItem(CACHE_KEY, content.toBase64()),
    remove: async () => localStorage.removeItem(CACHE_KEY),
  },
  biometrics: {
    isAvailable: async () => localStorage.getItem('preview.biometrics') === 'enrolled',
    authenticate: async (promptMessage) => confirm(promptMessage),
  },
  network: {
    isOnWifi: async () => isOnWifi(),
    subscribe(listener) {
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        addEventListener(eventName, () => listener(), { signal: subscription.signal });
      }
      return () => subscription.abort();
    },
  },
  pinnedConnection: {
    readFingerprint: ({ address }) => callGateway('fingerprint', { address }),
    openTunnel: ({ address }, fingerprint) => callGateway('tunnel', { address, fingerprint }),
  },
  scanner: {
    requestPermission: async () => localStorage.getItem('preview.camera') !== 'denied',
    View: FakeScannerView,
  },
  DateTimePicker: FakeDateTimePicker,
  messageSharing: {
    shareMessage: async (message, imageDataUri) =>
      localStorage.setItem('preview.lastShare', JSON.stringify({ message, imageDataUri })),
  },
  layoutDirection: {
    apply: async (direction) => void (document.documentElement.dir = direction),
  },
};
