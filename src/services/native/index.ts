import type { Services } from '..';
import { nativeAudioServices } from './audio';
import { nativeBroadcastServices } from './broadcast';
import { nativeDeviceServices } from './device';
import { nativeDocumentServices } from './documents';
import { nativeMediaServices } from './media';

export const nativeServices: Services = {
  ...nativeDeviceServices,
  ...nativeMediaServices,
  ...nativeDocumentServices,
  ...nativeAudioServices,
  ...nativeBroadcastServices,
};
