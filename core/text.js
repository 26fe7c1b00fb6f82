// PostgreSQL can store neither NUL nor a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/gu;

export const isStorable = (text) => text.search(UNSTORABLE_CHARACTER) === -1;

/** Returns `text` with U+FFFD in place of each character that PostgreSQL cannot store. */
export const replaceUnstorable = (text) => text.replace(UNSTORABLE_CHARACTER, '\ufffd');

/** Returns `text` in lower case and NFKC form, which maps full-width characters to ASCII. */
export const normaliseText = (text) => text.normalize('NFKC').toLowerCase();
