import assert from 'node:assert/strict';

/** What the parents saved, against which the final log is judged. Every written value is unique. */
export const createLedger = () => {
  const ids = new Set();
  const deleted = new Set();
  const writes = [];

  const checkField = (record, field) => {
    const own = writes.filter((write) => write.id === record.id && write.field === field);
    const overwritten = own.map(({ over }) => over);
    const standing = own.map(({ value }) => value).filter((value) => !overwritten.includes(value));
    assert.ok(standing.includes(record[field]), `${field}: an edit lost to its own base`);
    if (field !== 'text') return;
    const kept = [record, ...record.otherVersions].map(({ text }) => text);
    for (const text of standing) assert.ok(kept.includes(text), `The diary lost ${text}`);
  };

  return {
    note: (id, before, changes) => {
      ids.add(id);
      if (changes.deleted) deleted.add(id);
      for (const [field, value] of Object.entries(changes)) {
        if (field !== 'deleted') writes.push({ id, field, value, over: before?.[field] });
      }
    },

    check: (records) => {
      assert.deepEqual(records.map(({ id }) => id).sort(), [...ids].sort(), 'missing or doubled');
      for (const record of records) {
        assert.equal(Boolean(record.deleted), deleted.has(record.id), 'deleted');
        const fields = writes.filter(({ id }) => id === record.id).map(({ field }) => field);
        for (const field of new Set(fields)) checkField(record, field);
      }
    },
  };
};
