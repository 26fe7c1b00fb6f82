// The only module that knows where photos are kept.

export const insert = (db, photo) => db('photos').insert(photo).onConflict('id').ignore();

export const describe = (db, id) =>
  db('photos')
    .where({ id })
    .first('id', 'babyId', { bytes: db.raw('octet_length("full")') });

/** `size` is `full` or `thumb`. */
export const read = (db, id, size) => db('photos').where({ id }).first('babyId', { image: size });

export const idsOfBaby = (db, babyId) => db('photos').where({ babyId }).pluck('id');

export const eraseOfBabies = (db, babyIds) => db('photos').whereIn('babyId', babyIds).delete();

const IN_A_DIARY = `EXISTS (
  SELECT FROM "diaryDays" day,
    jsonb_array_elements_text(
      to_jsonb(day."photoIds") || jsonb_path_query_array(day."otherVersions", '$[*].photoIds[*]')
    ) used
  WHERE NOT day.deleted AND day."babyId" = photos."babyId" AND used::uuid = photos.id
)`;

/** Notes since when no diary day has referred to each photo, and erases the long unused. */
export const eraseUnused = async (db, { now, cutoff }) => {
  await db('photos').whereNotNull('unusedSince').whereRaw(IN_A_DIARY).update({ unusedSince: null });
  await db('photos')
    .whereNull('unusedSince')
    .whereRaw(`NOT ${IN_A_DIARY}`)
    .update({ unusedSince: now });
  await db('photos').where('unusedSince', '<', cutoff).delete();
};
