import {AxiosError, isAxiosError} from 'axios';
import type {ErrorBody, ErrorCode} from './schema';

export type ApiErrorCode = ErrorCode | 'timeout' | 'network';

export type ApiError = Omit<ErrorBody, 'code'> & {
  code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return isApiError(error) && codes.includes(error.code);
}

/** The record is deleted or closed to the user, so a cached copy of it must not be shown. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

/** No response arrived, so the request may or may not have reached the server. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network');
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    throw error;
  }
  const {response, message} = error;
  if (!response) {
    return {
      code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
      status: null,
      message,
    };
  }
  const {status, data} = response;
  if (data?.code) {
    return {...data, status};
  }
  // A response without an error body comes from a proxy in front of the server.
  return {code: status === 413 ? 'payload_too_large' : 'service_unavailable', status, message};
}
