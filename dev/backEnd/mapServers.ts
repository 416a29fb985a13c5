import path from 'node:path';

import express from 'express';

import { createTileServer } from '../onlineMaps/tileServer';
import { originOf } from '../ports';
import { listen, type Stop } from './listen';

export const SHEETS = path.join(__dirname, '../../.cache/practice');

/** Where the stand-in for a publisher's file server has a practice sheet. */
export const sheetUrl = (file: string) =>
  `${originOf('mapFiles')}/${path.relative(SHEETS, file).split(path.sep).map(encodeURIComponent).join('/')}`;

export async function startMapServers(): Promise<Stop> {
  const stops = [
    await listen('mapFiles', express().use(express.static(SHEETS))),
    await listen('tiles', createTileServer().handler),
  ];
  return () => stops.map((stop) => stop());
}
