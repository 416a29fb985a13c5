import type { Stop } from './listen';

export async function startMapServers(): Promise<Stop> {
  return () => {};
}
