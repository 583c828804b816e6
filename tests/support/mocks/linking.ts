type Listener = (event: { url: string }) => void;

const listeners = new Set<Listener>();

export const getInitialURL = jest.fn(async (): Promise<string | null> => null);
export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => undefined);

export function addEventListener(_type: 'url', listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitUrl(url: string): void {
  listeners.forEach((listener) => listener({ url }));
}
