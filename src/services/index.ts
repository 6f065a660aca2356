import type { AudioServices } from './audio';
import type { BroadcastServices } from './broadcast';
import type { DeviceServices } from './device';
import type { DocumentServices } from './documents';
import type { MediaServices } from './media';

/** Everything that needs native code. The entry point passes an implementation to AppRoot. */
export type Services = DeviceServices &
  MediaServices &
  DocumentServices &
  AudioServices &
  BroadcastServices;

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices.');
  return installedServices;
}
