import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import axios, {type AxiosRequestConfig} from 'axios';
import type {PickedFile, Services} from '../services/types';
import {selectToken, sessionExpired, type SessionState} from '../state/sessionSlice';
import {toApiError, type ApiError} from './apiError';
import {API_BASE_PATH} from './urls';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type ApiRequest = {
  /** The path below `/api/v1`. */
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  /** Sent as JSON. */
  body?: object;
  file?: PickedFile;
  /** Receives the uploaded fraction of `file`, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

function buildBodyConfig({body, file, onProgress}: ApiRequest): AxiosRequestConfig {
  if (!file) {
    return {data: body, timeout: REQUEST_TIMEOUT_MS};
  }
  return {
    data: file.body,
    timeout: UPLOAD_TIMEOUT_MS,
    // The default transform would serialize React Native's `{uri}` body as JSON.
    transformRequest: [],
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  };
}

function getToken({getState}: BaseQueryApi) {
  return selectToken(getState() as {session: SessionState});
}

async function sendRequest(request: ApiRequest, queryApi: BaseQueryApi) {
  const {serverUrl, httpAdapter} = queryApi.extra as Services;
  const token = getToken(queryApi);
  try {
    const response = await axios.request<unknown>({
      adapter: httpAdapter,
      baseURL: serverUrl + API_BASE_PATH,
      allowAbsoluteUrls: false,
      url: request.url,
      method: request.method,
      params: request.params,
      paramsSerializer: {indexes: null},
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(request.file && {'Content-Type': request.file.contentType}),
      },
      signal: queryApi.signal,
      transitional: {clarifyTimeoutError: true},
      ...buildBodyConfig(request),
    });
    return {data: response.status === 204 ? null : response.data};
  } catch (error) {
    return {error: toApiError(error)};
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  const token = getToken(queryApi);
  const result = await sendRequest(request, queryApi);
  if (!token || result.error?.code !== 'unauthenticated') {
    return result;
  }
  queryApi.dispatch(sessionExpired(token));
  // Guests can read most data, so a read is repeated without the rejected token.
  return queryApi.type === 'query' ? sendRequest(request, queryApi) : result;
};
