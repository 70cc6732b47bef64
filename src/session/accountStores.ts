import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Returns a module-level zustand store that goes back to its initial state when the session ends. */
export function createAccountStore<State>(createInitialState: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(createInitialState);
  resetFunctions.push(() => store.setState(createInitialState(), true));
  return store;
}

export function resetAccountStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
