import type { media as source } from '../ms/media';
import type { Translation } from '../types';

export const media: Translation<typeof source> = {};
