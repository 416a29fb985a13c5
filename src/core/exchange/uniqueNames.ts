/**
 * Hands out names that differ, whatever their case, from `reserved` and from each other. `fit`
 * joins a name and its number, for formats that limit their length.
 */
export function uniqueNames(
  reserved: readonly string[] = [],
  fit = (name: string, suffix: string) => name + suffix,
): (name: string) => string {
  const taken = new Set(reserved.map((name) => name.toLowerCase()));
  const lastNumbers = new Map<string, number>();
  return (wanted) => {
    let name = fit(wanted, '');
    while (taken.has(name.toLowerCase())) {
      const number = (lastNumbers.get(wanted) ?? 1) + 1;
      lastNumbers.set(wanted, number);
      name = fit(wanted, `_${number}`);
    }
    taken.add(name.toLowerCase());
    return name;
  };
}
