import type { prayer as source } from '../ms/prayer';
import type { Translation } from '../types';

export const prayer: Translation<typeof source> = {};
