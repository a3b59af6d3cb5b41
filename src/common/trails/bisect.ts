/** The index of the first item at or after `at`, in a list in time order. */
export function indexAt(items: readonly {at: number}[], at: number): number {
  // Most searches are for the last minutes, so the range widens from the end.
  let high = items.length;
  let low = high;
  for (let step = 1; low > 0 && items[low - 1]!.at >= at; step *= 4) {
    high = low - 1;
    low = high > step ? high - step : 0;
  }
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle]!.at < at) low = middle + 1;
    else high = middle;
  }
  return low;
}
