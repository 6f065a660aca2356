import type { MediaServices } from '@/services/media';

export function createFakeMediaServices() {
  return {} satisfies MediaServices;
}
