import {AxiosError, type AxiosAdapter} from 'axios';
import type {ErrorBody, ErrorCode} from '../../src/api/schema';

type RecordedRequest = {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
};

/**
 * Keyed by method and path, such as `GET /events/:id`. A value is the response body (null for
 * 204), a `FailedResponse`, or a function from the request to either, which may be async.
 */
export type Routes = Record<string, unknown>;

class FailedResponse {
  constructor(
    readonly axiosCode: string,
    readonly response?: {status: number; data: unknown},
  ) {}
}

export const timeoutFailure = new FailedResponse(AxiosError.ETIMEDOUT);
export const networkFailure = new FailedResponse(AxiosError.ERR_NETWORK);
export const proxyFailure = new FailedResponse(AxiosError.ERR_BAD_RESPONSE, {
  status: 502,
  data: '<h1>Bad Gateway</h1>',
});

/** A response that never arrives, for loading states. */
export const pendingResponse = () => new Promise(() => {});

export function delayResponse(delayMs: number, response: unknown) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, response));
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  overrides: Partial<ErrorBody> = {},
) {
  const data = {code, message: code, ...overrides};
  return new FailedResponse(AxiosError.ERR_BAD_RESPONSE, {status, data});
}

function matchesRoute(route: string, {method, path}: RecordedRequest) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** An axios adapter that answers from `Routes`. The last match wins; without one it answers 404. */
export function createFakeApi(initialRoutes: Routes = {}) {
  const routes = Object.entries(initialRoutes);
  const requests: RecordedRequest[] = [];

  const adapter: AxiosAdapter = async config => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);

    const match = routes.findLast(([route]) => matchesRoute(route, request));
    const handler = match ? match[1] : buildErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof FailedResponse) {
      throw new AxiosError(result.axiosCode, result.axiosCode, config, null, result.response);
    }
    const hasBody = result !== null && result !== undefined;
    const data = hasBody ? JSON.stringify(result) : '';
    return {status: hasBody ? 200 : 204, statusText: '', headers: {}, config, data};
  };

  return {
    adapter,
    setResponse(route: string, response: unknown) {
      routes.push([route, response]);
    },
    getRequests: (route: string) => requests.filter(request => matchesRoute(route, request)),
  };
}
