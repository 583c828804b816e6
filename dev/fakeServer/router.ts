import type { FakeRoutes, Handler } from './http';

interface RouteMatch<Request> {
  handler: Handler<Request>;
  params: Record<string, string>;
}

/** Returns the path parameters when `requestLine` (`GET /tasks/1`) fits `pattern`, else null. */
export function matchRoute(pattern: string, requestLine: string): Record<string, string> | null {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(requestLine);
  return match && { ...match.groups };
}

export function findRoute<Request>(
  routes: FakeRoutes<Request>,
  requestLine: string,
): RouteMatch<Request> | null {
  for (const [pattern, handler] of Object.entries(routes)) {
    const params = matchRoute(pattern, requestLine);
    if (params) return { handler, params };
  }
  return null;
}
