import { writeState } from '../database/deviceState.js';
import { withAccount } from './withAccount.js';

/** Saves patches of one kind together. Each has an `id`, and the fields that it changes. */
export const saveRecords = withAccount((account, kind, patches) => account.save(kind, patches));

/** Keeps a value on this phone only. */
export const keepState = withAccount((account, place, value) =>
  account.db.write((tx) => writeState(tx, place, value)),
);
