import { createRequire } from 'node:module';

// Each name with its RxNorm code. A brand of one ingredient has that ingredient's code, so that
// Calpol and Tylenol count as the same medicine when the gap between doses is checked.
const CODES = createRequire(import.meta.url)('../data/medicines.json');

const MOST_RESULTS = 20;

/** Lower case without accents, with one space between words and none around them. */
const simplify = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const MEDICINES = Object.entries(CODES).map(([name, code]) => {
  const text = simplify(name);
  return { name, code, text, words: text.split(' ') };
});

/** The ways in which a medicine can match what was typed, best first. */
const MATCHES = [
  ({ text }, typed) => text.startsWith(typed),
  ({ words }, typed) =>
    typed.split(' ').every((part) => words.some((word) => word.startsWith(part))),
  ({ words }, typed) => words.join('').includes(typed),
];

export const searchMedicines = (query) => {
  const typed = simplify(query);
  if (!typed) return [];
  const ranked = MATCHES.flatMap((matches) => MEDICINES.filter((row) => matches(row, typed)));
  return [...new Set(ranked)].slice(0, MOST_RESULTS).map(({ name, code }) => ({ name, code }));
};
