import { type Command, InvalidArgumentError, Option } from 'commander';

import { UserError } from '@core/errors';
import { catalogueItemSchema, CATEGORIES } from '@core/model/catalogueItem';
import { formatNumber, readNumber } from '@core/units/number';

import { publishListing, withdrawListing } from '../../../functions/src/maps/catalogue/listings';
import { fetchPiece } from '../../../functions/src/maps/catalogue/mapFile';
import type { Server } from '../../../functions/src/server';
import { givenPath } from '../../givenPath';
import { idFromName, secureAddress } from './typed';

interface Options {
  url: string;
  title: string;
  price: number;
  date: string;
  id?: string;
  replace?: boolean;
}

function cents(typed: string): number {
  const amount = readNumber(typed) ?? -1;
  if (amount >= 0 && amount === Number(amount.toFixed(2))) return Math.round(amount * 100);
  throw new InvalidArgumentError('Write it as 4.99, or 0 for a free map.');
}

/** "24000" and "1:24 000" are both 1:24,000. Other words, such as "Various", stay. */
function scale(typed: string): string {
  const digits = /^(?:1\s*[:/]\s*)?(\d+(?:[\s,.]\d{3})*)$/.exec(typed.trim())?.[1];
  return digits ? `1:${formatNumber(Number(digits.replace(/\D/g, '')))}` : typed;
}

const region = (typed: string) =>
  typed
    .trim()
    .split(/\s*,\s*/)
    .filter(Boolean)
    .join(', ');

async function listingOf(file: string, { url, price, date, id, ...typed }: Options) {
  const given = catalogueItemSchema
    .omit({ bbox: true, fileType: true, sizeBytes: true, edition: true })
    .parse({ ...typed, id: id ?? idFromName(typed.title), priceCents: price, publishedAt: date });
  // Only this command needs a browser.
  const { describeMaps } = await import('./describeMap');
  const { facts, jpegBase64 } = (await describeMaps([file]))[0]!;
  const listing = { ...given, ...facts, fileUrl: url, withdrawn: false };
  for (const index of new Set([0, facts.checksums.length - 1])) {
    await fetchPiece(listing, index).catch(({ message }: Error) => {
      throw new UserError(message);
    });
  }
  return { listing, jpeg: Buffer.from(jpegBase64, 'base64') };
}

export function addCatalogueCommands(program: Command, connect: () => Server): void {
  program
    .command('publish-map')
    .description('add a map to the catalogue, or change one')
    .argument('<file>', 'a geospatial PDF or a GeoTIFF', givenPath)
    .requiredOption('--url <address>', 'a private address of the same file', secureAddress)
    .requiredOption('--title <text>')
    .requiredOption('--publisher <name>')
    .addOption(new Option('--category <name>').choices(CATEGORIES).makeOptionMandatory())
    .requiredOption('--region <names>', 'such as "Oregon, United States"', region)
    .requiredOption('--scale <ratio>', 'such as 1:24,000', scale)
    .requiredOption('--date <day>', 'when the sheet was published, such as 2024-03-31')
    .requiredOption('--price <amount>', 'such as 4.99, or 0 for a free map', cents)
    .option('--currency <code>', 'of the price', (code) => code.toUpperCase(), 'USD')
    .option('--id <id>', 'its product id in the stores (default: from the title)')
    .option('--replace', 'put a new edition in place of the map with this id')
    .action(async (file: string, options: Options) => {
      const { listing, jpeg } = await listingOf(file, options);
      await publishListing(connect().db, listing, jpeg, options.replace);
      console.log(`Published “${listing.title}” as ${listing.id}.`);
    });

  program
    .command('withdraw-map')
    .description('take a map off sale; those who bought it can still download it')
    .argument('<id>')
    .action(async (id: string) => {
      await withdrawListing(connect().db, catalogueItemSchema.shape.id.parse(id));
      console.log(`Withdrew ${id}.`);
    });
}
