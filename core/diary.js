// When both parents write one day, the later version shows and the rest stay in `otherVersions`.
// A version goes only once it is named in `replaces` by a parent who had it in front of them.
import { derivedId } from './ids.js';
import { DIARY_LIMITS } from './validation/diaryDay.js';

export const diaryDayId = (babyId, date) => derivedId('diary', babyId, date);

export const versionKey = ({ text, photoIds }) => derivedId('diary version', text, photoIds);

export const otherVersionsOf = (day) => day?.otherVersions ?? [];

/** The `replaces` of a version that follows `day` and also does away with `keys`. */
export const replacing = (day, keys) =>
  [...new Set([...(day?.replaces ?? []), ...keys])].slice(-DIARY_LIMITS.replaced);

const asVersion = ({ text, photoIds, importId, updatedBy, updatedAt, fieldStamps }) => ({
  text,
  photoIds,
  importId: importId ?? null,
  updatedBy,
  updatedAt: fieldStamps?.text ?? updatedAt,
});

export const holdsAllOf = (day, { text, photoIds }) =>
  day.text.includes(text) && photoIds.every((id) => day.photoIds.includes(id));

export const photoIdsOf = (day) => [day, ...otherVersionsOf(day)].flatMap((v) => v.photoIds);

const newestFirst = (a, b) => b.updatedAt.localeCompare(a.updatedAt);

/** The changes that keep beside `merged` whatever else its `sources` held, or null if none. */
export const keepUnseenWords = (merged, sources) => {
  const replaced = new Set(sources.flatMap((day) => day.replaces));
  const unseen = [...sources.flatMap(otherVersionsOf), ...sources]
    .map(asVersion)
    .filter((version) => !replaced.has(versionKey(version)) && !replaced.has(version.importId))
    .filter((version) => !holdsAllOf(merged, version));
  const keys = unseen.map(versionKey);
  const otherVersions = unseen
    .filter((version, index) => keys.indexOf(keys[index]) === index)
    .sort(newestFirst)
    .slice(0, DIARY_LIMITS.otherVersions);

  // Whoever deleted the day had not seen these, so the day stays.
  if (merged.deleted && otherVersions.length > 0) {
    return { ...otherVersions[0], deleted: false, otherVersions: otherVersions.slice(1) };
  }
  const keysOf = (versions) => versions.map(versionKey).join();
  return keysOf(otherVersions) === keysOf(otherVersionsOf(merged)) ? null : { otherVersions };
};
