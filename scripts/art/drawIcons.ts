import path from 'node:path';

import { chromium } from '@playwright/test';

import { mapInk, schemes } from '@ui/tokens';

import { chromiumPath } from '../chromium';

// Draws assets/images again: npx tsx scripts/art/drawIcons.ts

const { control, onControl, onControlAccent } = schemes.light;

/** A surveyor's target: the mark that a backsight is taken on. */
const target = (scale: number, ring: string, quarters: string) => `
  <g transform="translate(50 50) scale(${scale})">
    <circle r="26" fill="none" stroke="${ring}" stroke-width="5"/>
    <path d="M0 0V-20A20 20 0 0 1 20 0ZM0 0V20A20 20 0 0 1-20 0Z" fill="${quarters}"/>
    <path d="M0-27V-37M0 27V37M-27 0H-37M27 0H37" stroke="${ring}" stroke-width="5" stroke-linecap="round"/>
  </g>`;

const contours = Array.from({ length: 9 }, (_, step) => {
  const y = step * 14 - 12;
  return `<path d="M-5 ${y + 16}C20 ${y - 8} 42 ${y + 26} 64 ${y + 6}S92 ${y - 6} 105 ${y}" fill="none" stroke="${onControl}" stroke-opacity=".1"/>`;
}).join('');

const beam = `
  <radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="50" cy="50" r="50">
    <stop offset=".2" stop-color="${mapInk.position}" stop-opacity=".85"/>
    <stop offset="1" stop-color="${mapInk.position}" stop-opacity=".15"/>
  </radialGradient>
  <path d="M50 50L27 6.7A49 49 0 0 1 73 6.7Z" fill="url(#fade)"/>`;

const PICTURES: [name: string, sidePx: number, drawing: string][] = [
  [
    'icon',
    1024,
    `<rect width="100" height="100" fill="${control}"/>${contours}${target(0.95, onControl, onControlAccent)}`,
  ],
  ['mark', 1024, target(0.72, onControl, onControlAccent)],
  ['mark-monochrome', 1024, target(0.72, '#fff', '#fff')],
  ['notification', 96, target(1.2, '#fff', '#fff')],
  ['heading-beam', 256, beam],
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const [name, side, drawing] of PICTURES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, `../../assets/images/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
