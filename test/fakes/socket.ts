/** Replaces socket.io-client. FakeBox emits to the sockets that are open. */
type Listener = (...payload: unknown[]) => void;

export const openSockets = new Set<FakeSocket>();

class FakeSocket {
  private listeners: { name: string; listener: Listener }[] = [];

  on(name: string, listener: Listener) {
    this.listeners.push({ name, listener });
    return this;
  }

  off(name?: string, listener?: Listener) {
    this.listeners = this.listeners.filter((entry) => name && entry.listener !== listener);
    return this;
  }

  onAny = (listener: Listener) => this.on('*', listener);
  offAny = (listener: Listener) => this.off('*', listener);
  emit = jest.fn(() => this);
  disconnect = () => openSockets.delete(this);

  receive(name: string, payload?: unknown) {
    for (const entry of this.listeners) {
      if (entry.name === name) entry.listener(payload);
      if (entry.name === '*') entry.listener(name, payload);
    }
  }
}

export function io(): FakeSocket {
  const socket = new FakeSocket();
  openSockets.add(socket);
  void Promise.resolve().then(() => socket.receive('connect'));
  return socket;
}
