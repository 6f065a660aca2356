import type { Services } from '@/services';

import { previewAudioServices } from './fakes/audio';
import { previewBroadcastServices } from './fakes/broadcast';
import { previewDeviceServices } from './fakes/device';
import { previewDocumentServices } from './fakes/documents';
import { previewMediaServices } from './fakes/media';

export const previewServices: Services = {
  ...previewDeviceServices,
  ...previewMediaServices,
  ...previewDocumentServices,
  ...previewAudioServices,
  ...previewBroadcastServices,
};
