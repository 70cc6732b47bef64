type EndCallback = (result: { finished: boolean }) => void;

const pendingCallbacks: EndCallback[] = [];

/** Replaces the preset's `startAnimatingNode`, which ends each animation on a timer and so outside `act`. */
export function queueAnimation(_id: number, _nodeTag: number, _config: unknown, onEnd: EndCallback): void {
  pendingCallbacks.push(onEnd);
}

/** Ends the queued animations as interrupted. A finished one would start the tab navigator's own timer. */
export function endAnimations(): void {
  for (const onEnd of pendingCallbacks.splice(0)) onEnd({ finished: false });
}
