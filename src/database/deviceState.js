// A value's place is `{ key }` for the account, or `{ key, babyId }`. Its topic is its key.

export const STATE_KEYS = [
  ...['userId', 'epoch', 'clockOffset', 'deletedBabies'],
  ...['cursor', 'members', 'restoring', 'timer', 'seenUntil', 'diaryDrafts', 'imports'],
];

export const readState = async (db, { key, babyId }) => {
  const [row] = await db.all('SELECT value FROM deviceState WHERE babyId = ? AND key = ?', [
    babyId ?? '',
    key,
  ]);
  return row ? JSON.parse(row.value) : null;
};

export const writeState = async (tx, { key, babyId }, value) => {
  const { changes } = await tx.run(
    `INSERT INTO deviceState VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    [babyId ?? '', key, JSON.stringify(value)],
  );
  if (changes > 0) tx.changed(key);
};

export const changeState = async (tx, place, change) =>
  writeState(tx, place, change(await readState(tx, place)));

export const clearStates = (tx, key) => tx.run('DELETE FROM deviceState WHERE key = ?', [key]);
