/** The index of the first item at or after `at`, in a list in time order. */
export function indexAt(items: readonly {at: number}[], at: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle]!.at < at) low = middle + 1;
    else high = middle;
  }
  return low;
}
