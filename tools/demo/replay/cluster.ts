/** Groups items that are related, directly or through others. Order is kept. */
export function cluster<T>(
  items: readonly T[],
  areRelated: (a: T, b: T) => boolean,
): T[][] {
  const rest = new Set(items);
  const groups: T[][] = [];
  for (const first of rest) {
    const group = new Set([first]);
    for (const member of group) {
      rest.delete(member);
      for (const other of rest) if (areRelated(member, other)) group.add(other);
    }
    groups.push(items.filter(item => group.has(item)));
  }
  return groups;
}
