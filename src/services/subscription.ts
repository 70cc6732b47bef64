/** Registers `listener` and returns the function that unsubscribes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;
