import { toRecord } from './rows.js';

export const readRemindedAppointments = async (db, babyId) => {
  const rows = await db.all(
    "SELECT * FROM notebook WHERE baby_id = ? AND sort = 'appointment' AND deleted = 0",
    [babyId],
  );
  return rows.map(toRecord('notebookRecord')).filter(({ remindMin }) => remindMin !== null);
};

export const readLastOfType = async (db, babyId, type) => {
  const row = await db.first(
    'SELECT * FROM entries WHERE baby_id = ? AND deleted = 0 AND type = ? ORDER BY start_at DESC LIMIT 1',
    [babyId, type],
  );
  return row ? toRecord('entry')(row) : null;
};
