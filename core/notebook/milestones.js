import { ageOn } from '../days.js';
import { plural } from '../format.js';
import { MILESTONE_TABLE } from './milestoneTable.js';
import { byRef, ofSorts } from './sorts.js';

const AREAS = {
  social: 'Feelings and company',
  language: 'Sounds and words',
  thinking: 'Learning and play',
  movement: 'Movement',
};

/** The ages that have a checklist, in months. */
export const CHECKLIST_AGES = Object.keys(MILESTONE_TABLE).map(Number);

export const checklistName = (months) =>
  months % 12 === 0 ? plural(months / 12, 'year') : plural(months, 'month');

/** The checklist that a child is growing towards, or has reached within the last month. */
export const currentChecklist = (countFrom, today) => {
  const months = ageOn(countFrom, today)?.months ?? 0;
  return CHECKLIST_AGES.find((age) => age >= months) ?? Math.max(...CHECKLIST_AGES);
};

/** One age's milestones by area, each with its `record` once it has been ticked. */
export const checklist = (months, records) => {
  const ticked = byRef(ofSorts(records, 'milestone'));
  return Object.entries(MILESTONE_TABLE[months]).map(([area, titles]) => ({
    area: AREAS[area],
    milestones: Object.entries(titles).map(([ref, title]) => ({
      ref,
      title,
      record: ticked.get(ref),
    })),
  }));
};
