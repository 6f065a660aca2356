import type { ApiPath, ResponseBody } from '@core/api/types';

const REQUEST_TIMEOUT_MS = 10_000;

export type DisplayPath = Extract<ApiPath<'get'>, `/display/${string}` | '/theme-preview'>;

/** Parameters are in the fragment, which reaches neither a log nor a Referer header. */
export function getPageParameter(name: string): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}

export const displayToken = getPageParameter('token') ?? '';

// <img> and <video> cannot send an Authorization header.
document.cookie = `display_token=${displayToken}; path=/; SameSite=Strict`;

export async function requestJson<Result>(
  method: 'GET' | 'POST',
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(path, {
    method,
    headers: { Authorization: `Bearer ${displayToken}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned HTTP ${response.status}.`);
  return response.json();
}

export function fetchDisplayData<P extends DisplayPath>(path: P): Promise<ResponseBody<'get', P>> {
  return requestJson('GET', path);
}
