import { transfer } from 'comlink';

import type { Readable } from '@engine/raster/openRows';

import type { Hand } from './crew';
import { gatherFamilies, type Parent } from './family';
import type { Plan, TileAt } from './plan';
import { dealStripes } from './stripes';
import type { MadeTile } from './tileMaker';

/** What all readers together may hold in rows; a very wide sheet gets fewer readers. */
const ROW_BYTES = 320e6;
const BATCH_PARENTS = 3;

interface Watcher {
  /** The worker gets no more work until this resolves. */
  onTile(at: TileAt, tile: MadeTile): Promise<void>;
  onProgress?(fraction: number): void;
}

/** Makes every level of a plan. Each hand joins in when its promise resolves. */
export async function makeTiles(
  crew: (Hand | Promise<Hand>)[],
  readable: Readable,
  plan: Plan,
  { onTile, onProgress }: Watcher,
): Promise<void> {
  const { widthPx, maxReaders } = readable.picture;
  const affordable = Math.max(1, Math.floor(ROW_BYTES / (widthPx * 4 * plan.spanRows * 2)));
  const readers = Math.min(crew.length, maxReaders, affordable);
  const nextBatch = dealStripes(plan, readers);
  const addChild = gatherFamilies(plan);
  const parents: Parent[] = [];
  const sleepers: (() => void)[] = [];
  let underWay = 0;
  let drawn = 0;

  async function collect(places: TileAt[], making: Promise<(MadeTile | null)[]>): Promise<void> {
    const written = (await making).map((tile, index) => {
      const at = places[index]!;
      const parent = addChild(at, tile?.quarter);
      if (parent) parents.push(parent);
      if (at.zoom === plan.pyramid.maxZoom) drawn++;
      return tile && onTile(at, tile);
    });
    onProgress?.(drawn / plan.tiles.length);
    await Promise.all(written);
  }

  /** Parents come first, since their children's pixels take up memory while they wait. */
  function nextWork(hand: Hand, index: number): Promise<void> | null {
    const leftToOthers = index < readers && readers < crew.length;
    const families = leftToOthers
      ? []
      : parents.splice(0, drawn < plan.tiles.length ? BATCH_PARENTS : 1);
    if (families.length) {
      const quarters = families.map((parent) => parent.quarters);
      const buffers = quarters.flat().flatMap((quarter) => quarter?.buffer ?? []);
      return collect(families, hand.merge(transfer(quarters, buffers)));
    }
    const dealt = nextBatch(index);
    return (
      dealt &&
      collect(
        dealt.batch,
        hand.draw(
          dealt.batch.map(({ mesh }) => mesh),
          dealt.until,
        ),
      )
    );
  }

  async function keepBusy(hand: Hand, index: number): Promise<void> {
    while (drawn < plan.tiles.length || parents.length || underWay) {
      const work = nextWork(hand, index);
      if (!work) {
        await new Promise<void>((wake) => sleepers.push(wake));
        continue;
      }
      underWay++;
      await work;
      underWay--;
      for (const wake of sleepers.splice(0)) wake();
    }
  }

  await Promise.all(
    crew.map(async (joining, index) => {
      const hand = await joining;
      await hand.prepare(
        plan.pyramid.tileSize,
        plan.spanRows,
        index < readers ? readable : undefined,
      );
      // Two pieces of work each, so that the next is there when one is done.
      await Promise.all([keepBusy(hand, index), keepBusy(hand, index)]);
    }),
  );
}
