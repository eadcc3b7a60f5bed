/** Yields the JavaScript thread, so that a progress state is on the screen before long synchronous work blocks it. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
