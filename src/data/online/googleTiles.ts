import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';

import { ConnectionError } from '@core/api/errors';
import { UserError } from '@core/errors';
import { bboxCentre, bboxContains } from '@core/geo/bbox';
import type { GoogleSource, XyzSource } from '@core/model/onlineSource';
import type { TileWindow } from '@core/scene/onlineOverlay';
import { parseJson } from '@core/text/json';
import type { Locale } from '@platform/device';
import type { GoogleTileAccess } from '@platform/onlineMaps';

export const NOT_SET_UP = 'Not set up';

const TIMEOUT_MS = 20_000;
const RENEW_AHEAD_MS = 3_600_000;
const QUOTA_CHECK_MS = 60_000;

const sessionSchema = z.object({ session: z.string(), expiry: z.coerce.number() });
// Google's JSON leaves out a field whose value is 0 or empty.
const edge = z.number().default(0);
const viewportSchema = z.object({
  copyright: z.string().default(''),
  maxZoomRects: z
    .array(z.object({ maxZoom: edge, west: edge, south: edge, east: edge, north: edge }))
    .default([]),
});
const refusalSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

interface Session {
  token: string;
  expiresAt: number;
  quotaCheckedAt: number;
}

class SessionExpired extends UserError {}

const jsonIn = (body: ArrayBuffer) => parseJson(new TextDecoder().decode(body));

function inPlainWords(status: number, body: ArrayBuffer): UserError {
  const { message = '', errors = [] } = refusalSchema.safeParse(jsonIn(body)).data?.error ?? {};
  const said = [message, ...errors.map(({ reason }) => reason)].join(' ');
  if (status === 429 || /quota|rateLimit/i.test(said))
    return new UserError('This app has used up its share of Google’s maps. Try again later.');
  if (!/API key/i.test(said) && /expired|session/i.test(said))
    return new SessionExpired('Google ended the map session. Try again.');
  if (status === 403 || /API key/i.test(said))
    return new UserError('Google refused this app’s key for this map. Please tell support.');
  return new UserError('Google’s maps are not answering. Try again later.');
}

async function ask({ origin, key, headers }: GoogleTileAccess, request: AxiosRequestConfig) {
  try {
    const { data } = await axios.request<ArrayBuffer>({
      ...request,
      baseURL: origin,
      timeout: TIMEOUT_MS,
      responseType: 'arraybuffer',
      params: { ...request.params, key },
      headers: { ...headers, 'Cache-Control': 'no-store, no-cache' },
    });
    return data;
  } catch (error) {
    const response = isAxiosError(error) && error.response;
    throw response ? inPlainWords(response.status, response.data) : new ConnectionError();
  }
}

/** A client of Google's Map Tiles API. Sessions are held in memory only. */
export function createGoogleTiles(accessNow: () => GoogleTileAccess | null, locale: () => Locale) {
  const sessions = new Map<GoogleSource['googleMapType'], Session>();

  async function sessionFor(access: GoogleTileAccess, { googleMapType: mapType }: GoogleSource) {
    const held = sessions.get(mapType);
    if (held && held.expiresAt - Date.now() > RENEW_AHEAD_MS) return held;
    const data = {
      mapType,
      language: locale().languageTag,
      region: locale().regionCode ?? 'US',
      scale: 'scaleFactor2x',
      highDpi: true,
      ...(mapType === 'terrain' && { layerTypes: ['layerRoadmap'] }),
    };
    const { session: token, expiry } = sessionSchema.parse(
      jsonIn(await ask(access, { method: 'POST', url: '/v1/createSession', data })),
    );
    const fresh = { token, expiresAt: expiry * 1000, quotaCheckedAt: 0 };
    sessions.set(mapType, fresh);
    return fresh;
  }

  /** Only tiles count against the quota, and a map view does not say why one failed. */
  async function checkQuota(access: GoogleTileAccess, session: Session): Promise<void> {
    if (Date.now() - session.quotaCheckedAt < QUOTA_CHECK_MS) return;
    await ask(access, { url: '/v1/2dtiles/0/0/0', params: { session: session.token } });
    session.quotaCheckedAt = Date.now();
  }

  async function resolve(source: GoogleSource, { bbox, zoom }: TileWindow): Promise<XyzSource> {
    const access = accessNow();
    if (!access) throw new UserError(NOT_SET_UP);
    const session = await sessionFor(access, source);
    const [west, south, east, north] = bbox;
    const params = { session: session.token, zoom, west, south, east, north };
    const [viewport] = await Promise.all([
      ask(access, { url: '/tile/v1/viewport', params }),
      checkQuota(access, session),
    ]);
    const { copyright, maxZoomRects } = viewportSchema.parse(jsonIn(viewport));
    const zooms = maxZoomRects
      .filter((rect) =>
        bboxContains([rect.west, rect.south, rect.east, rect.north], bboxCentre(bbox)),
      )
      .map(({ maxZoom }) => maxZoom);
    return {
      ...source,
      tileUrlTemplate: axios.getUri({
        url: `${access.origin}/v1/2dtiles/{z}/{x}/{y}`,
        params: { session: session.token, key: access.key },
      }),
      attribution: copyright,
      maxZoom: zooms.length ? Math.max(...zooms) : source.maxZoom,
    };
  }

  /** The address of a source's tiles, with their copyright and closest zoom in one window. */
  return (source: GoogleSource, shown: TileWindow): Promise<XyzSource> =>
    resolve(source, shown).catch((error: unknown) => {
      if (!(error instanceof SessionExpired)) throw error;
      sessions.delete(source.googleMapType);
      return resolve(source, shown);
    });
}
