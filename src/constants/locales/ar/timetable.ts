import type { timetable as source } from '../ms/timetable';
import type { Translation } from '../types';

export const timetable: Translation<typeof source> = {};
