import { ApiError, type ErrorCode } from '@core/api/client';

import { describeError } from '@/lib/i18n';

/** Returns the user's text for an error code that a background job stored. */
export function describeErrorCode(code: string): string {
  return describeError(new ApiError(code as ErrorCode, code));
}
