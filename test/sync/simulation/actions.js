import { randomUUID } from 'node:crypto';
import { diaryDayId, replacing, versionKey } from '@cradlenote/core/diary.js';
import { bottle } from '../../support/helpers.js';

/** The things that a parent does on a phone. Each notes in the ledger what was saved. */
export const createActions = ({ random, ledger, babyId }) => {
  let count = 0;
  const VALUES = {
    note: () => `note ${count}.`,
    title: () => `title ${count}.`,
    name: () => `name ${count}.`,
    amountMl: () => 1 + count / 2,
    birthLengthCm: () => 20 + count / 4,
  };
  const fresh = (field) => {
    count += 1;
    return { [field]: VALUES[field]() };
  };

  const save = async (phone, kind, { id = randomUUID(), before, fixed, changes }) => {
    await phone.save(kind, { id, ...fixed, ...changes });
    ledger.note(id, before, changes);
  };

  const change = (kind, toChanges) => async (phone) => {
    // Few records, so that the phones often meet on one.
    const before = random.pick(
      (await phone.all(kind)).filter(({ deleted }) => !deleted).slice(0, 2),
    );
    if (before) await save(phone, kind, { id: before.id, before, changes: toChanges() });
  };
  const edit = (kind, fields) => change(kind, () => fresh(random.pick(fields)));
  const remove = (kind) => change(kind, () => ({ deleted: true }));

  const add = (kind, fixed, field) => (phone) =>
    save(phone, kind, { fixed, changes: fresh(field) });

  const writeDiary = async (phone) => {
    const date = random.pick(['2026-12-01', '2026-12-02']);
    const id = diaryDayId(babyId, date);
    const before = await phone.get('diaryDay', id);
    const fixed = { babyId, date, replaces: replacing(before, before ? [versionKey(before)] : []) };
    await save(phone, 'diaryDay', { id, before, fixed, changes: { text: fresh('note').note } });
  };

  const weighted = [
    [3, add('entry', bottle(babyId), 'amountMl')],
    [8, edit('entry', ['note', 'amountMl'])],
    [1, remove('entry')],
    [2, add('notebookRecord', { babyId, sort: 'allergy' }, 'title')],
    [3, edit('notebookRecord', ['note', 'title'])],
    [1, remove('notebookRecord')],
    [2, edit('baby', ['name', 'birthLengthCm'])],
    [4, writeDiary],
  ];
  return weighted.flatMap(([weight, action]) => Array(weight).fill(action));
};
