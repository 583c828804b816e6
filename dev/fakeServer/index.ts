import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, Me } from '@/api/generated';

import {
  FakeApiError,
  FakeResponse,
  type FakeRoutes,
  type Handler,
  type PublicRequest,
  type RoutePattern,
} from './http';
import { findRoute, matchRoute } from './router';
import { authenticatedRoutes, publicRoutes } from './routes';
import { createSession, requireUser } from './routes/accounts';
import { createState } from './state';

export { FakeApiError, FakeResponse } from './http';

export const FAKE_API_URL = 'https://api.marquee.test';

const MAX_JSON_LENGTH = 1024 * 1024;

export interface ReceivedRequest {
  /** The method and the path, such as `GET /tasks`. */
  requestLine: string;
  query: Record<string, string>;
  body: unknown;
  token?: string;
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return Object.fromEntries(data);
  return typeof data === 'string' ? JSON.parse(data) : data;
}

/** An in-memory stand-in for the API, with the server's routes, schemas and status codes. */
export class FakeServer {
  readonly state = createState();
  private readonly requests: ReceivedRequest[] = [];
  private stubs: FakeRoutes<PublicRequest> = {};

  /** Stores `user` and returns the token of a new session. */
  addUser(user: Me): string {
    this.state.accounts.users.set(user.id, user);
    return createSession(this.state, user);
  }

  /** Answers `route` with `handler`, ahead of the built-in routes and of earlier stubs. */
  stub(route: RoutePattern, handler: Handler<PublicRequest>): void {
    this.removeStub(route);
    this.stubs = { [route]: handler, ...this.stubs };
  }

  stubError(route: RoutePattern, status: number, code: ErrorCode): void {
    this.stub(route, () => new FakeApiError(status, code).response);
  }

  stubTimeout(route: RoutePattern): void {
    this.stub(route, () => {
      throw new AxiosError('Timeout exceeded.', AxiosError.ECONNABORTED);
    });
  }

  removeStub(route: RoutePattern): void {
    delete this.stubs[route];
  }

  /** Returns the requests that `route` has received, oldest first. */
  listRequests(route: RoutePattern): ReceivedRequest[] {
    return this.requests.filter(({ requestLine }) => matchRoute(route, requestLine));
  }

  /** Answers one request. A stand-in for a transport other than axios calls this directly. */
  async handle(request: ReceivedRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      const result = await this.dispatch(request);
      if (result instanceof FakeResponse) return result;
      return new FakeResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (error instanceof FakeApiError) return error.response;
      throw error;
    }
  }

  readonly axiosAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const url = new URL(config.url ?? '');
    const { status, body, headers } = await this.handle({
      requestLine: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: parseBody(config.data),
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    });

    // Serializing keeps the app from sharing objects with the state.
    const response = { status, statusText: '', data: JSON.stringify(body), headers, config };
    if (status < 400) return response;
    const message = `Request failed with status code ${status}.`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private dispatch({ requestLine, query, body, token = '' }: ReceivedRequest): unknown {
    if (JSON.stringify(body ?? '').length > MAX_JSON_LENGTH) {
      throw new FakeApiError(413, 'payload_too_large');
    }

    const request = { query, body, state: this.state };
    const publicRoute = findRoute(this.stubs, requestLine) ?? findRoute(publicRoutes, requestLine);
    if (publicRoute) return publicRoute.handler({ ...request, params: publicRoute.params });

    const route = findRoute(authenticatedRoutes, requestLine);
    if (!route) throw new FakeApiError(404, 'not_found');
    const user = requireUser(this.state, token);
    return route.handler({ ...request, params: route.params, user, token });
  }
}
