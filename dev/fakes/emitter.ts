export interface Emitter<Payload = void> {
  subscribe(listener: (payload: Payload) => void): () => void;
  emit(payload: Payload): void;
  getListenerCount(): number;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(payload) {
      for (const listener of [...listeners]) listener(payload);
    },
    getListenerCount: () => listeners.size,
  };
}
