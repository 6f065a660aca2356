import type { schedule as source } from '../ms/schedule';
import type { Translation } from '../types';

export const schedule: Translation<typeof source> = {};
