import type { z } from 'zod';

import type { ErrorCode, ErrorResponse, Me } from '@/api/generated';

import type { FakeState } from './state';

/** A method and a path pattern, such as `PATCH /tasks/:id`. */
export type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface PublicRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  /** Parsed JSON, or the fields of a multipart body. */
  body: unknown;
  state: FakeState;
}

export interface AuthenticatedRequest extends PublicRequest {
  user: Me;
  token: string;
}

/** Returns a `FakeResponse`, a JSON body for status 200, or nothing for status 204. */
export type Handler<Request> = (request: Request) => unknown;

export type FakeRoutes<Request = AuthenticatedRequest> = Record<RoutePattern, Handler<Request>>;

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

interface ErrorDetails {
  fields?: ErrorResponse['fields'];
  retryAfterSeconds?: number;
}

/** Thrown by a handler to answer in the server's error format. */
export class FakeApiError extends Error {
  readonly response: FakeResponse;

  constructor(status: number, code: ErrorCode, { fields, retryAfterSeconds }: ErrorDetails = {}) {
    super(`Request refused with status ${status} and code ${code}.`);
    const body: ErrorResponse = { code, message: this.message, fields };
    const headers: Record<string, string> = retryAfterSeconds
      ? { 'retry-after': String(retryAfterSeconds) }
      : {};
    this.response = new FakeResponse(status, body, headers);
  }
}

/** Validates `input` with a generated schema, and answers 422 as the server does. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = Object.fromEntries(
    result.error.issues.map((issue) => [issue.path.join('.'), issue.code]),
  );
  throw new FakeApiError(422, 'invalid_input', { fields });
}
