export function useAddButtonHandlers(): { onAdd: () => void } {
  return { onAdd: () => undefined };
}
