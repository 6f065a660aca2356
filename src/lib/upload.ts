import { ApiError } from '@core/api/client';
import type { ApiPath, ResponseBody, Schemas } from '@core/api/types';

import { getServices } from '@/services';
import type { LocalFile, UploadRequest } from '@/services/media';

import { getBoxEndpoint, handleRequestError } from './api';

const MEBIBYTE = 1024 * 1024;
export const MAX_VIDEO_BYTES = 2048 * MEBIBYTE;
const MAX_FILE_BYTES = 25 * MEBIBYTE;

export type MediaPurpose = Schemas['MediaPurpose'];
type TransferOptions = Pick<UploadRequest, 'onProgress' | 'signal'>;

interface UploadOptions extends TransferOptions {
  query?: Record<string, string>;
  fields?: Record<string, string>;
}

async function sendFile(path: string, file: LocalFile, { query, ...options }: UploadOptions) {
  const { baseUrl, token } = getBoxEndpoint();
  const url = `${baseUrl}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
  const headers = { Authorization: `Bearer ${token}` };
  try {
    return await getServices().uploader.upload({ url, headers, file, ...options });
  } catch (error) {
    throw options.signal?.aborted ? error : new ApiError('unreachable', String(error));
  }
}

/** Posts file to a multipart route. Rejects with an ApiError, unless signal aborted it. */
export async function uploadFile<P extends ApiPath<'post'>>(
  path: P,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<ResponseBody<'post', P>> {
  try {
    const { status, body } = await sendFile(path, file, options);
    if (status < 400) return JSON.parse(body);
    const { code, message, details }: Schemas['ErrorResponse'] = JSON.parse(body);
    throw new ApiError(code, message, details);
  } catch (error) {
    handleRequestError(error);
    throw error;
  }
}

/** The box refuses a larger file too, but the phone reads that reply only after the transfer. */
export function checkFileSize({ name, sizeBytes }: LocalFile, purpose: MediaPurpose): void {
  const maxBytes = purpose === 'video' ? MAX_VIDEO_BYTES : MAX_FILE_BYTES;
  if (sizeBytes > maxBytes) {
    const message = `${name} has ${sizeBytes} bytes, but the limit is ${maxBytes}.`;
    throw new ApiError('file_too_large', message, { maxMegabytes: maxBytes / MEBIBYTE });
  }
}

/** A repeated upload with the same id returns the first result. */
export async function uploadMedia(
  file: LocalFile,
  purpose: MediaPurpose,
  { id, ...options }: TransferOptions & { id?: string } = {},
) {
  checkFileSize(file, purpose);
  return uploadFile('/media', file, { query: { purpose, ...(id && { id }) }, ...options });
}
