import { skipToken } from '@reduxjs/toolkit/query/react';
import { log } from '../store/log.js';

const selectFromResult = ({ data, currentData, error }) => ({ data, currentData, error });

const useRead = (name, asked) => {
  const result = log.endpoints[name].useQuery(asked === null ? skipToken : asked, {
    selectFromResult,
  });
  // A screen that cannot read the log says so, rather than show an empty one.
  if (result.error) throw new Error(result.error);
  return result;
};

/** One of the store's reads, kept current. It is undefined until read, or if `asked` is null. */
export const useLog = (name, asked) => useRead(name, asked).currentData?.value;

/**
 * Gives `{ asked, value }`, and holds the last pair while the next is read. A screen that draws
 * from the pair never blinks, and never shows one day's numbers under another's date.
 */
export const useSteadyLog = (name, asked) => useRead(name, asked).data;
