import type { MediaServices } from '@/services/media';

export const previewMediaServices: MediaServices = {};
