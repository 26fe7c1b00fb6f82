/** Rounds halves up as written in decimal, where 1.005 × 100 alone would fall just short. */
export const round = (value, decimals = 0) => {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
};

// Arabic and Persian keypads type these; each block of ten starts at a multiple of 16.
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reads a number as any keypad types it (`4.25`, `4,25`, `４．２５`); null if it is none. */
export const parseTypedNumber = (text) => {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[,\u066b\u3002]/, '.');
  return /^(\d+\.?|\d*\.\d+)$/.test(plain) ? Number(plain) : null;
};
