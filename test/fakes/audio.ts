import type { AudioServices } from '@/services/audio';

export function createFakeAudioServices() {
  return {} satisfies AudioServices;
}
