const WEEK_8 = { from: { weeks: 8 } };
const WEEK_12 = { from: { weeks: 12 } };
const WEEK_16 = { from: { weeks: 16 } };
const YEAR_1 = { from: { years: 1 } };
const MONTH_18 = { from: { months: 18 } };
const PRESCHOOL = { from: { years: 3, months: 4 } };

/** The ages are UKHSA's, whose table gives no gaps or limits. */
// prettier-ignore
export const UK_SCHEDULE = {
  key: 'uk',
  label: 'UK',
  publisher: 'UK Health Security Agency (UKHSA)',
  edition: 'Routine schedule from 1 January 2026, as updated on 10 December 2025',
  leavesOut: 'The yearly children’s flu vaccine, catch-up doses, and extra vaccines for children at higher risk.',
  bornFrom: '2025-01-01',
  vaccines: [
    { key: 'sixInOne', name: '6-in-1', against: 'Diphtheria, tetanus, whooping cough, polio, Hib, hepatitis B', doses: [WEEK_8, WEEK_12, WEEK_16, MONTH_18] },
    { key: 'menB', name: 'MenB', against: 'Meningococcal group B', doses: [WEEK_8, WEEK_12, YEAR_1] },
    { key: 'rotavirus', name: 'Rotavirus', doses: [WEEK_8, WEEK_12] },
    { key: 'pcv', name: 'Pneumococcal', doses: [WEEK_16, YEAR_1] },
    { key: 'mmrv', name: 'MMRV', against: 'Measles, mumps, rubella, chickenpox', doses: [YEAR_1, MONTH_18] },
    { key: 'dtapIpv', name: 'dTaP/IPV', against: 'Diphtheria, tetanus, whooping cough, polio', doses: [PRESCHOOL] },
  ],
};
