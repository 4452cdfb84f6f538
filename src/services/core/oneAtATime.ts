/**
 * Never runs `work` twice at once. Calls made during a run share one further
 * run, so each caller sees work that began after its call.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;

  function begin(): Promise<void> {
    next = null;
    return work();
  }

  return () => {
    next ??= last.then(begin, begin);
    last = next;
    return next;
  };
}
