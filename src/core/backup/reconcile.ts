import { mergeLayer } from '@core/features/mergeLayer';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { isNewer, isSame, touched } from '@core/model/stamps';
import type { SymbolSet } from '@core/model/symbolSet';

type Stamped = Pick<Layer, 'name' | 'updatedAt' | 'syncState'>;

/** Whether taking the arrival in its place would lose work that only this phone has. */
export const clashes = <Item extends Stamped>(held: Item, arrival: Item): boolean =>
  (held.syncState === 'local' || isNewer(held, arrival)) && !isSame(held, arrival);

/** The arrival keeps the id, so nothing in the backup is overwritten; this phone's work gets a new one. */
export const conflictingCopy = <Item extends Stamped>(held: Item, id: string): Item =>
  touched({ ...held, id, name: `${held.name} (conflicting copy)`.trim() });

/** A layer cannot be kept twice without splitting its features, so two versions become one. */
export function settleLayer(
  arrival: Layer,
  held: Layer | undefined,
  unsent: readonly Feature[],
): Layer {
  if (!held) return arrival;
  const merged = mergeLayer(arrival, held, unsent);
  const wanted = clashes(held, arrival) ? [...held.schema, ...arrival.schema] : [];
  const missing = wanted.filter(({ key }) => !merged.schema.some((field) => field.key === key));
  const settled = { ...merged, schema: [...merged.schema, ...missing] };
  return isSame(settled, arrival) ? arrival : touched(settled);
}

/** Where both changed, the set has the symbols of both. */
export function settleSymbolSet(arrival: SymbolSet, held: SymbolSet | undefined): SymbolSet {
  if (!held || !clashes(held, arrival)) return arrival;
  const symbols = new Map([...arrival.symbols, ...held.symbols].map((each) => [each.id, each]));
  return touched({ ...(isNewer(held, arrival) ? held : arrival), symbols: [...symbols.values()] });
}
