import type { AudioServices } from '@/services/audio';

export const previewAudioServices: AudioServices = {};
