type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export function setNetworkConnected(value: boolean): void {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
