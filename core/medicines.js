// `doses` are a baby's medicine entries, newest first, without the one that is being written.
import { normaliseText } from './text.js';
import { DAY, MINUTE, toMs } from './time.js';

const normaliseName = (name) =>
  normaliseText(name ?? '')
    .replace(/\s+/g, ' ')
    .trim();

/** A listed medicine such as `Calpol (paracetamol)` also answers to each half of its name. */
const namesOf = ({ medicineName, medicineCode }) => {
  const whole = normaliseName(medicineName);
  const halves = medicineCode ? whole.split(/[()]/).map(normaliseName) : [];
  return [whole, ...halves].filter(Boolean);
};

export const isSameMedicine = (a, b) =>
  (Boolean(a.medicineCode) && a.medicineCode === b.medicineCode) ||
  namesOf(a).some((name) => namesOf(b).includes(name));

/** A name typed without its code still finds every dose that shares the code of its namesake. */
const dosesOf = (medicine, doses) => {
  const namesake = doses.find((dose) => dose.medicineCode && isSameMedicine(dose, medicine));
  return doses.filter(
    (dose) => isSameMedicine(dose, medicine) || (namesake && isSameMedicine(dose, namesake)),
  );
};

/** The doses in groups of one medicine, whichever of its names each was logged under. */
export const byMedicine = ([first, ...rest]) => {
  if (!first) return [];
  const same = dosesOf(first, rest);
  return [[first, ...same], ...byMedicine(rest.filter((dose) => !same.includes(dose)))];
};

/** Returns the code of the first of `searchResults` that `typedName` names exactly, or null. */
export const findMedicineCode = (typedName, searchResults) =>
  searchResults.find(({ name, code }) =>
    isSameMedicine({ medicineName: typedName }, { medicineName: name, medicineCode: code }),
  )?.code ?? null;

/**
 * Returns the newest of `doses` within 24 hours of `entry` that does not match its medicine. It may
 * be the same medicine under another name, or under none.
 */
export const findRecentOtherDose = (entry, doses) => {
  const matchingDoses = dosesOf(entry, doses);
  const isRecent = ({ startAt }) => Math.abs(toMs(entry.startAt) - toMs(startAt)) < DAY;
  return doses.find((dose) => isRecent(dose) && !matchingDoses.includes(dose));
};

const lastSet = (field, doses) => doses.find((dose) => dose[field])?.[field] ?? null;

/**
 * What to offer for a typed name: the last dose of each of the baby's own medicines that matches,
 * then the rest of what the search `found`.
 */
export const suggestMedicines = (typed, doses, found) => {
  const own = doses.filter(({ medicineName }) =>
    normaliseName(medicineName).includes(normaliseName(typed)),
  );
  const listed = found.map(({ name, code }) => ({ medicineName: name, medicineCode: code }));
  const byName = new Map();
  for (const medicine of [...own, ...listed]) {
    const name = normaliseName(medicine.medicineName);
    const first = byName.get(name) ?? medicine;
    if (name)
      byName.set(name, { ...first, medicineCode: first.medicineCode ?? medicine.medicineCode });
  }
  return [...byName.values()];
};

/**
 * The changes that give `entry` another medicine. The unit and gap last used with it come back,
 * unless the parent has set their own. The amount never does, and a typed one keeps its unit.
 */
export const changeMedicine = (entry, { medicineName, medicineCode = null }, doses) => {
  const before = dosesOf(entry, doses);
  const after = dosesOf({ medicineName, medicineCode }, doses);
  const follow = (field) =>
    entry[field] && entry[field] !== lastSet(field, before) ? entry[field] : lastSet(field, after);
  return {
    medicineName,
    medicineCode,
    doseUnit: entry.doseAmount ? entry.doseUnit : follow('doseUnit'),
    minGapMin: follow('minGapMin'),
  };
};

/**
 * The dose of the same medicine that lies nearest in time to `entry`, or null. It can be the later
 * of the two, as when the partner logs it while this entry is being written. `gapMs` is the
 * parent's minimum gap, from this entry or else the last dose that had one.
 */
export const nearestDose = (entry, doses) => {
  const same = dosesOf(entry, doses);
  if (same.length === 0) return null;
  const distance = ({ startAt }) => Math.abs(toMs(startAt) - toMs(entry.startAt));
  const dose = same.reduce((nearest, next) =>
    distance(next) < distance(nearest) ? next : nearest,
  );
  const gapMs = (entry.minGapMin ?? lastSet('minGapMin', same) ?? 0) * MINUTE;
  // Times are shown in whole minutes, so 03:00 and 07:00 are 4 h apart whatever their seconds.
  const minuteOf = ({ startAt }) => Math.floor(toMs(startAt) / MINUTE);
  const apartMs = Math.abs(minuteOf(dose) - minuteOf(entry)) * MINUTE;
  return { dose, apartMs, gapMs, tooSoon: apartMs < gapMs };
};
