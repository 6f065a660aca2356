import type { DeviceServices } from '../device';
import { biometrics } from './biometrics';
import { layoutDirection } from './layout-direction';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { network } from './network';
import { pinnedConnection } from './pinned-connection';
import { scanner } from './scanner';
import { messageSharing } from './sharing';
import { cacheStorage, secureStorage } from './storage';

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
