/** Word of changes, which are worked out only if someone listens. */
export function createFeed<Change>() {
  const listeners = new Set<(changes: Change[]) => void>();
  return {
    listen(listener: (changes: Change[]) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell(describe: () => Change[]): void {
      const changes = listeners.size ? describe() : [];
      if (changes.length) listeners.forEach((listener) => listener(changes));
    },
  };
}
