/**
 * Runs `begin` in one browser tab at a time, and what it returns when that tab's
 * turn ends. A tab in view takes over, since hidden ones are given no positions;
 * the tab it displaces waits for another turn. Returns a function that gives up.
 */
export function holdInOneTab(
  name: string,
  begin: () => () => void,
): () => void {
  const giveUp = new AbortController();
  const {signal} = giveUp;
  let end: (() => void) | undefined;
  const endTurn = () => {
    end?.();
    end = undefined;
  };

  const request = (options: LockOptions): void => {
    navigator.locks
      .request(name, options, () => {
        if (signal.aborted) return;
        end = begin();
        return new Promise(resolve =>
          signal.addEventListener('abort', resolve),
        );
      })
      .catch((error: Error) => {
        endTurn();
        if (error.name === 'AbortError' && !signal.aborted) request({signal});
      });
  };
  request(document.hidden ? {signal} : {steal: true});

  return () => {
    endTurn();
    giveUp.abort();
  };
}
