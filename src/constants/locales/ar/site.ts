import type { site as source } from '../ms/site';
import type { Translation } from '../types';

export const site: Translation<typeof source> = {};
