import { AxiosError, isAxiosError } from 'axios';

import { errorMessages, fallbackMessages } from './errorMessages';
import type { ErrorCode, ErrorResponse } from './generated';

// A reverse proxy answers with these while the API behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<Partial<ErrorResponse>>(error) ? error.response?.data : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

/** True when the API itself did not answer: no network, a timeout, or a gateway error. */
export function isNetworkError(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) return false;
  if (!error.response) return true;
  return GATEWAY_STATUSES.includes(error.response.status) && getErrorCode(error) === undefined;
}

export function getErrorCodeMessage(code: ErrorCode | undefined): string {
  return (code && errorMessages[code]) ?? fallbackMessages.unexpected;
}

/** Returns the words that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (isTimeoutError(error)) return fallbackMessages.timeout;
  if (isNetworkError(error)) return fallbackMessages.offline;
  return getErrorCodeMessage(getErrorCode(error));
}

function isErrorCode(reason: string): reason is ErrorCode {
  return reason in errorMessages;
}

/** Returns the user's words for each field that the server refused, keyed by the field's path. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fields = Object.entries(getErrorBody(error)?.fields ?? {});
  return Object.fromEntries(
    // A reason is either an error code or the name of a failed schema constraint.
    fields.map(([path, reason]) => [
      path,
      isErrorCode(reason) ? errorMessages[reason] : fallbackMessages.invalidField,
    ]),
  );
}
