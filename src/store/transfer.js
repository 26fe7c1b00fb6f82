import { fileNameFor, writeArchive, writeCsv } from '../transfer/exporting.js';
import { countPlanned, planImport, runImport, undoImport } from '../transfer/importing.js';
import { readSource } from '../transfer/reading.js';
import { buildSummary } from '../transfer/summary.js';
import { newId } from '../utils/newId.js';
import { withAccount } from './withAccount.js';

export { importsOf } from '../transfer/importing.js';

/** Makes a thunk creator of `work(device, ...args)`, which has the services and the log's user. */
const onDevice =
  (work) =>
  (...args) =>
  (dispatch, getState, { services, logbook: { account, user } }) =>
    work({ ...services, account, user, now: services.clock.now() }, ...args);

/** Reads the sources without writing. Each gets its `reading`, or else its `error`. */
export const previewImport = onDevice(async ({ account, files, user, now }, sources, chosen) => {
  const target = { ...chosen, userId: user.id, now };
  const outcomes = [];
  for (const source of sources) {
    outcomes.push(
      await readSource(files, source, target).then(
        (reading) => ({ source, reading }),
        (error) => ({ source, error }),
      ),
    );
  }
  const readings = outcomes.map(({ reading }) => reading).filter(Boolean);
  const plan = await planImport(account.db, readings);
  return { outcomes, readings, plan, target, count: countPlanned(plan) };
});

export const startImport = onDevice(({ account, files }, preview, onProgress) =>
  runImport(account, files, { ...preview, importId: newId() }, onProgress),
);

export const takeImportBack = withAccount(undoImport);

/** Writes a file. Gives what the writer gives as `outcome`, and the way to `share` it. */
const exporting = (writeFile, ending, mimeType) =>
  onDevice(async ({ account, files, sharing, user, now }, chosen) => {
    const file = await files.createTemporary(fileNameFor(chosen.baby, now, ending));
    const outcome = await writeFile(account, { ...chosen, user, now }, file.write);
    const uri = await file.close();
    return { outcome, share: () => sharing.shareFile(uri, { mimeType }) };
  });

export const exportCsv = exporting(writeCsv, 'csv', 'text/csv');
export const exportArchive = exporting(writeArchive, 'tar', 'application/x-tar');

export const shareSummary = onDevice(async ({ account, printing, sharing, now }, chosen) => {
  const page = await buildSummary(account.db, { ...chosen, now });
  const uri = await printing.toPdf(page, fileNameFor(chosen.baby, now, 'pdf'));
  await sharing.shareFile(uri, { mimeType: 'application/pdf' });
});
