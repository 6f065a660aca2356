import type { live as source } from '../ms/live';
import type { Translation } from '../types';

export const live: Translation<typeof source> = {};
