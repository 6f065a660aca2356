import type { kuliah as source } from '../ms/kuliah';
import type { Translation } from '../types';

export const kuliah: Translation<typeof source> = {};
