import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { ApiPath, Method, RequestOptions, ResponseBody, Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** 'unreachable' and 'identity_changed' arise on the client; the server sends the other codes. */
export type ErrorCode = Schemas['ErrorCode'] | 'unreachable' | 'identity_changed';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

/** options may be omitted when the operation requires no parameter and no body. */
export type OptionsArgument<M extends Method, P> =
  object extends RequestOptions<M, P>
    ? [options?: RequestOptions<M, P> & { timeoutMs?: number }]
    : [options: RequestOptions<M, P> & { timeoutMs?: number }];

export type ApiClient = {
  [M in Method]: <P extends ApiPath<M>>(
    path: P,
    ...options: OptionsArgument<M, P>
  ) => Promise<ResponseBody<M, P>>;
} & {
  /** For generic helpers whose path is itself a type parameter. */
  request: <T>(method: Method, path: string, options?: UntypedOptions) => Promise<T>;
};

export function buildPath(template: string, parameters: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(parameters[name] ?? ''));
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Schemas['ErrorResponse']>(error)) return error;
  if (!error.response) return new ApiError('unreachable', error.message);
  const { code = 'internal_error', message = error.message, details } = error.response.data ?? {};
  return new ApiError(code, message, details);
}

export function createHttpClient(baseUrl: string, token?: string): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** getHttpClient is called for each request. Every failure is an ApiError, passed to onError. */
export function createApiClient(
  getHttpClient: () => AxiosInstance,
  onError?: (error: unknown) => void,
): ApiClient {
  async function request<T>(method: Method, path: string, options: UntypedOptions = {}) {
    try {
      const response = await getHttpClient().request<T>({
        method,
        url: buildPath(path, options.path),
        params: options.query,
        data: options.body,
        timeout: options.timeoutMs,
      });
      return response.data;
    } catch (cause) {
      const error = convertError(cause);
      onError?.(error);
      throw error;
    }
  }
  const bindMethod = (method: Method) => request.bind(null, method);
  return {
    request,
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
