import type { finance as source } from '../ms/finance';
import type { Translation } from '../types';

export const finance: Translation<typeof source> = {};
