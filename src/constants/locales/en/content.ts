import type { content as source } from '../ms/content';
import type { Translation } from '../types';

export const content: Translation<typeof source> = {};
