import type { videos as source } from '../ms/videos';
import type { Translation } from '../types';

export const videos: Translation<typeof source> = {};
