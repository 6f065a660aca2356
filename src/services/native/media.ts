import type { MediaServices } from '../media';

export const nativeMediaServices: MediaServices = {};
