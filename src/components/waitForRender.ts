const RENDER_DELAY_MS = 50;

/** Lets a busy state reach the screen before a long synchronous calculation blocks the JavaScript thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}
