import escape from 'escape-html';
import { attributesOf } from '../charts/shapes.js';
import { dateOf } from '../days.js';
import { formatFullDate, formatPeriod } from '../format.js';
import { markSvg } from '../mark.js';
import { summarySections } from './sections.js';

const styleSheet = ({ text, muted, divider, primary }) => `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: ${text}; font: 12px/1.4 Nunito, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; gap: 14px; align-items: center; }
  header svg, .beside svg { flex: none; }
  h1 { margin: 0; font-size: 22px; }
  h2 { margin: 16px 0 6px; border-bottom: 2px solid ${primary}; font-size: 15px; break-after: avoid; }
  p { margin: 3px 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 8px 3px 0; border-bottom: 1px solid ${divider}; text-align: left; vertical-align: top; white-space: pre-line; }
  th, small { color: ${muted}; font-size: 11px; }
  th:last-child { width: 45%; }
  tr, .charted { break-inside: avoid; }
  .beside { display: flex; gap: 14px; align-items: flex-start; }
  .beside th:last-child { width: 19%; }`;

const element = (tag, content) => `<${tag}>${escape(content)}</${tag}>`;

const toSvg = ({ width, height, shapes }, palette) => {
  const toAttribute = ([name, value]) =>
    `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escape(value)}"`;
  const toElement = (shape) =>
    `<${shape.tag} ${Object.entries(attributesOf(shape, palette)).map(toAttribute).join(' ')}>${escape(shape.text ?? '')}</${shape.tag}>`;
  return `<svg width="${width}" height="${height}">${shapes.map(toElement).join('')}</svg>`;
};

const toTable = (head, rows) => {
  const toRow = (tag) => (cells) => `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
  return `<table><thead>${toRow('th')(head)}</thead>${rows.map(toRow('td')).join('')}</table>`;
};

const toSection = ({ title, lines = [], chart, head, rows = [], footnote = '' }, palette) => {
  if (lines.length + rows.length === 0) return element('h2', title) + element('p', 'None logged.');
  const body =
    rows.length > 0 ? toTable(head, rows) : lines.map((line) => element('p', line)).join('');
  const content = chart ? `<div class="beside">${toSvg(chart, palette)}${body}</div>` : body;
  return `<section class="${chart ? 'charted' : ''}">${element('h2', title)}${content}${element('small', footnote)}</section>`;
};

/** The doctor's summary as a page to print. All text is escaped here, and only here. */
export const summaryPage = (log, palette) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
${element('title', `${log.baby.name}: summary for the doctor`)}
<style>${styleSheet(palette)}</style>
</head>
<body>
<header>${markSvg({ size: 48 })}<div>
${element('h1', log.baby.name)}
${element('p', `Summary for ${formatPeriod(log.period)}, from the parents' own log. Made with Cradlenote on ${formatFullDate(dateOf(log.now))}.`)}
</div></header>
${summarySections(log)
  .map((section) => toSection(section, palette))
  .join('\n')}
</body>
</html>`;
