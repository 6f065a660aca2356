import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/box/paths';
import type { TestFile } from './media';

const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/tests/timetables/fixtures');

/** The worker may still be starting when OCR is requested. */
export const READING_TIMEOUT = { timeout: 90_000 };

export function readTimetableFixture(name: string): TestFile {
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  return { name, mimeType, buffer: readFileSync(path.join(FIXTURE_DIRECTORY, name)) };
}
