import { OVERVIEW_SIZE } from './overview';

const [INK, MUTED, HAIRLINE, ACCENT] = ['#16242a', '#4b5a60', '#dad4c6', '#b8430b'];

/** The system's own fonts, because only they cover every script. */
export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.35 system-ui, sans-serif; color: ${INK}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
header { break-after: page; }
h1 { font-size: 22pt; line-height: 1.15; }
.kind { color: ${ACCENT}; font-weight: bold; letter-spacing: 0.08em; text-transform: uppercase; }
.aside, figcaption, th { color: ${MUTED}; }
.overview { position: relative; margin: 10pt 0 4pt;
  padding-top: ${(100 * OVERVIEW_SIZE.height) / OVERVIEW_SIZE.width}%; break-inside: avoid; }
.overview > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
svg { fill: ${INK}; font-size: 11px; font-weight: bold; text-anchor: middle; stroke-linejoin: round; }
.plate { fill: #fff; stroke: ${INK}; }
.rule { fill: none; stroke: ${INK}; stroke-width: 1.2; }
.dot { fill: currentColor; stroke: #fff; stroke-width: 1.5; }
.line { fill: none; stroke: currentColor; stroke-width: 3; }
.area { fill: currentColor; fill-opacity: 0.2; fill-rule: evenodd; stroke: currentColor; stroke-width: 2; }
section { border-top: 0.75pt solid ${INK}; padding: 7pt 0 12pt; }
.facts { break-inside: avoid; }
h2 { display: flex; gap: 7pt; align-items: baseline; font-size: 13pt; margin-bottom: 4pt; }
.number { flex: none; min-width: 20pt; padding: 1pt 5pt; border-radius: 10pt; text-align: center;
  font-size: 11pt; color: #fff; background: ${INK}; }
.tables { display: flex; gap: 16pt; align-items: flex-start; }
table { flex: 0 1 calc(50% - 8pt); border-collapse: collapse; table-layout: fixed; width: 50%; }
th, td { padding: 2pt 0; border-bottom: 0.5pt solid ${HAIRLINE}; text-align: left; vertical-align: top; }
th { width: 34%; padding-right: 6pt; font-weight: normal; }
td, .note { white-space: pre-wrap; }
.note { margin-top: 6pt; }
figure { display: inline-block; width: 33.33%; padding: 7pt 6pt 0 0; vertical-align: top; break-inside: avoid; }
figure img { display: block; max-width: 100%; max-height: 165pt; }
figcaption { font-size: 8pt; padding-top: 2pt; }
`;
