/**
 * Runs never overlap. All calls made during a run share one more run after it,
 * so each caller waits for a run that began after they asked.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;

  function run(): Promise<void> {
    if (next) return next;
    if (!running) {
      running = Promise.resolve()
        .then(task)
        .finally(() => (running = null));
      return running;
    }
    const runAgain = () => {
      next = null;
      return run();
    };
    next = running.then(runAgain, runAgain);
    return next;
  }
  return run;
}
