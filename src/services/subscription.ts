/** Registers `listener` and returns the function that unsubscribes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface Emitter<Value> {
  addListener: Subscribe<Value>;
  emitEvent: (value: Value) => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
