import type { AudioServices } from '../audio';

export const nativeAudioServices: AudioServices = {};
