import { create, isAxiosError } from 'axios';

import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The axios instance behind every call of the generated client. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let accessToken: string | null = null;
const unauthorizedListeners = new Set<() => void>();

client.setConfig({ axios: httpClient });

httpClient.interceptors.request.use((config) => {
  if (accessToken) config.headers.set('Authorization', `Bearer ${accessToken}`, false);
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    // A late answer to the previous user's request must not end the current session.
    const isCurrentToken = error.config?.headers.Authorization === `Bearer ${accessToken}`;
    if (isCurrentToken) reportUnauthorized();
  }
  throw error;
});

export function setApiUrl(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl });
}

/** Returns the absolute URL of a server `path` such as `/media/1/stream`. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

export function getAccessToken(): string | null {
  return accessToken;
}

/** Ends the session. Transports that bypass axios call this when the server refuses the token. */
export function reportUnauthorized(): void {
  if (accessToken) unauthorizedListeners.forEach((listener) => listener());
}

export function subscribeToUnauthorized(listener: () => void): () => void {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}
