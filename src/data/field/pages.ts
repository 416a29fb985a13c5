import { z } from 'zod';

import type { Edit } from '@core/features/contents';
import { vertexCount } from '@core/features/geometry';
import { type Feature, featureSchema } from '@core/model/feature';
import { sortBy } from '@core/sortBy';

import type { Documents, Vault } from './vault';

const PAGE = 'page/';
const pageSchema = z.array(featureSchema);

interface Page {
  layerId: string;
  number: number;
  /** Null until it has been read. */
  features: readonly Feature[] | null;
}

/** A point weighs 1. Many features are saved in full pages, and single ones join a light page. */
const [FULL_WEIGHT, LIGHT_WEIGHT] = [250, 50];
const weightOf = ({ geometry }: Feature): number => 1 + (vertexCount(geometry) >> 4);

const nameOf = ({ layerId, number }: Page): string => `${PAGE}${layerId}/${number}`;

/** Each layer's features in bounded pages, read when they are needed and then kept. */
export function createPages(vault: Vault) {
  const byLayer = new Map<string, Page[]>();
  const located = new Map<string, { feature: Feature; page: Page }>();

  function pagesOf(layerId: string): Page[] {
    let pages = byLayer.get(layerId);
    if (!pages) {
      const prefix = `${PAGE}${layerId}/`;
      const numbers = vault.names(prefix).map((name) => Number(name.slice(prefix.length)));
      pages = sortBy(numbers, Number).map((number) => ({ layerId, number, features: null }));
      byLayer.set(layerId, pages);
    }
    return pages;
  }

  function fill(page: Page, features: readonly Feature[]): readonly Feature[] {
    for (const feature of features) located.set(feature.id, { feature, page });
    return (page.features = features);
  }

  const read = async (page: Page) =>
    page.features ?? fill(page, (await vault.read(nameOf(page), pageSchema)) ?? []);

  /** The documents that make the edits, and a function to call once they are committed. */
  async function plan(edits: readonly Edit[]): Promise<{ documents: Documents; apply(): void }> {
    const changed = new Map<Page, Map<string, Feature>>();
    const arrivals = new Map<string, Feature[]>();

    function draftOf(page: Page): Map<string, Feature> {
      const draft = changed.get(page) ?? new Map(page.features?.map((each) => [each.id, each]));
      changed.set(page, draft);
      return draft;
    }

    for (const { before, after } of edits) {
      const page = before && located.get(before.id)?.page;
      if (page && after?.layerId === page.layerId) draftOf(page).set(after.id, after);
      else {
        if (page) draftOf(page).delete(before.id);
        if (after && !arrivals.get(after.layerId)?.push(after))
          arrivals.set(after.layerId, [after]);
      }
    }
    for (const [layerId, features] of arrivals) {
      let page = pagesOf(layerId).at(-1);
      let room = LIGHT_WEIGHT;
      for (const feature of page ? await read(page) : []) room -= weightOf(feature);
      for (const feature of features) {
        if (!page || room <= 0) {
          page = { layerId, number: (page?.number ?? 0) + 1, features: [] };
          room = FULL_WEIGHT;
        }
        draftOf(page).set(feature.id, feature);
        room -= weightOf(feature);
      }
    }

    const results = [...changed].map(([page, draft]) => ({ page, features: [...draft.values()] }));
    return {
      documents: new Map(
        results.map(({ page, features }) => [nameOf(page), features.length ? features : null]),
      ),
      apply() {
        for (const { before, after } of edits) if (before && !after) located.delete(before.id);
        for (const { page, features } of results) {
          const pages = pagesOf(page.layerId);
          fill(page, features);
          if (!features.length) pages.splice(pages.indexOf(page), 1);
          else if (page.number > (pages.at(-1)?.number ?? 0)) pages.push(page);
        }
      },
    };
  }

  return {
    plan,
    get: (id: string) => located.get(id)?.feature,
    /** Those that have been read, in the order that they were added. */
    // `concat` copies a page at a time, where `flatMap` visits each feature after every edit.
    list: (layerId: string) =>
      ([] as Feature[]).concat(...pagesOf(layerId).map((page) => page.features ?? [])),
    layerIds: () =>
      new Set(vault.names(PAGE).map((name) => name.slice(PAGE.length, name.lastIndexOf('/')))),
    /** Reads one more page of a layer. False when none was left. */
    async readNext(layerId: string): Promise<boolean> {
      const page = pagesOf(layerId).find(({ features }) => !features);
      if (page) await read(page);
      return page !== undefined;
    },
  };
}

export type Pages = ReturnType<typeof createPages>;
