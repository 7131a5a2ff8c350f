/** Resolves after the next frame, so that a state set before long synchronous work is drawn. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
