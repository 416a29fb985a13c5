import { randomUUID } from 'node:crypto';

import express, { type RequestHandler, type Response } from 'express';
import { PNG } from 'pngjs';

import { TILE_KEYS } from './tileKeys';

type Rgb = [number, number, number];

export const TILE_COLOURS = {
  roadmap: [232, 234, 237],
  satellite: [72, 104, 76],
  terrain: [204, 222, 184],
  xyz: [236, 214, 170],
} satisfies Record<string, Rgb>;
type MapType = keyof typeof TILE_COLOURS;

const SIDE = 256;
const SESSION_S = 14 * 86_400;
const MAX_ZOOM = 19;

/** One flat colour, with darker edges that show the map moving. */
function drawTile(rgb: Rgb): Buffer {
  const png = new PNG({ width: SIDE, height: SIDE });
  const edge = Buffer.from([...rgb.map((value) => value - 12), 255]);
  png.data.fill(Buffer.from([...rgb, 255])).fill(edge, 0, 4 * SIDE);
  for (let row = 0; row < SIDE; row++) png.data.set(edge, 4 * SIDE * row);
  return PNG.sync.write(png);
}

const refuse = (response: Response, code: number, reason: string) =>
  void response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });

/** Stands in for Google's Map Tiles API, after its documentation, and for a plain XYZ server. */
export function createTileServer() {
  const sessions = new Map<unknown, MapType>();
  const tiles: Partial<Record<MapType, Buffer>> = {};
  const sendTile = (response: Response, type: MapType) =>
    void response.type('png').send((tiles[type] ??= drawTile(TILE_COLOURS[type])));
  const inSession: RequestHandler = ({ query }, response, next) =>
    sessions.has(query.session) ? next() : refuse(response, 400, 'expired');

  const handler = express()
    .get('/xyz/:z/:x/:y.png', (_, response) => sendTile(response, 'xyz'))
    .use(({ query }, response, next) =>
      Object.values(TILE_KEYS).includes(String(query.key))
        ? next()
        : refuse(response, 403, 'forbidden'),
    )
    .post('/v1/createSession', express.json(), ({ body }, response) => {
      const { mapType, language, region, layerTypes = [] } = body;
      if (!(mapType in TILE_COLOURS && language && region))
        return refuse(response, 400, 'required');
      if (mapType === 'terrain' && !layerTypes.includes('layerRoadmap'))
        return refuse(response, 400, 'badRequest');
      const session = randomUUID();
      sessions.set(session, mapType);
      const expiry = String(Math.floor(Date.now() / 1000) + SESSION_S);
      response.json({ session, expiry, tileWidth: SIDE, tileHeight: SIDE, imageFormat: 'png' });
    })
    .get('/v1/2dtiles/:z/:x/:y', inSession, ({ query }, response) =>
      query.key === TILE_KEYS.overQuota
        ? refuse(response, 429, 'quotaExceeded')
        : sendTile(response, sessions.get(query.session) ?? 'xyz'),
    )
    .get('/tile/v1/viewport', inSession, ({ query }, response) => {
      if (!['zoom', 'north', 'south', 'east', 'west'].every((name) => name in query))
        return refuse(response, 400, 'required');
      response.json({
        copyright: `Practice tiles of the ${Number(query.west) < 0 ? 'west' : 'east'}`,
        maxZoomRects: [{ maxZoom: MAX_ZOOM, north: 90, south: -90, east: 180, west: -180 }],
      });
    });
  return { handler, sessions };
}
