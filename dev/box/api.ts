import { type ApiClient, createApiClient, createHttpClient } from '@core/api/client';
import type { Schemas } from '@core/api/types';

import type { RunningBox } from './box';

/** Returns a typed client that calls box as the sample user of a role, or as the main TV. */
export function createBoxApi(box: RunningBox, caller: Schemas['Role'] | 'Display'): ApiClient {
  const token = caller === 'Display' ? box.displayToken : box.deviceTokens[caller];
  const httpClient = createHttpClient(box.proxyUrl, token);
  return createApiClient(() => httpClient);
}

/** The body of an upload. The box detects a file's type from its content, not from its name. */
export function buildUploadForm(content: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(content)]), 'upload');
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}
