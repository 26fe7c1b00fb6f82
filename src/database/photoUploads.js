/** A first try and three more. */
const MOST_FAILURES = 4;

const change = async (tx, sql, params) => {
  await tx.run(sql, params);
  tx.changed('photoUploads');
};

export const queuePhotos = (tx, babyId, ids) =>
  change(tx, 'REPLACE INTO photoUploads (id, babyId) SELECT value, ? FROM json_each(?)', [
    babyId,
    JSON.stringify(ids),
  ]);

export const countFailure = (tx, id) =>
  change(tx, 'UPDATE photoUploads SET failures = failures + 1 WHERE id = ?', [id]);

export const forgiveFailures = (tx) => change(tx, 'UPDATE photoUploads SET failures = 0');

export const finishUpload = (tx, id) => change(tx, 'DELETE FROM photoUploads WHERE id = ?', [id]);

/** The photos that are not uploaded, oldest first, each `pending` or `failed`. */
export const readUploads = async (db) => {
  const rows = await db.all('SELECT * FROM photoUploads ORDER BY rowid');
  return rows.map((row) => ({
    ...row,
    uploadState: row.failures < MOST_FAILURES ? 'pending' : 'failed',
  }));
};
