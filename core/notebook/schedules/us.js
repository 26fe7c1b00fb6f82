const weeks = (count) => ({ weeks: count });
const months = (count) => ({ months: count });
const years = (count) => ({ years: count });

// CDC closes most of its recommended ranges four weeks after a round age.
const justOver = (age) => ({ ...age, weeks: 4 });

const AT_2_MONTHS = { from: months(2), before: justOver(months(3)) };
const AT_4_MONTHS = { from: months(4), before: justOver(months(5)), gaps: { 1: weeks(4) } };
const AT_6_MONTHS = { from: months(6), before: justOver(months(7)), gaps: { 2: weeks(4) } };
const AT_12_MONTHS = { from: months(12), before: justOver(months(16)) };
const AT_4_YEARS = { from: years(4), before: justOver(years(7)) };

const ROTAVIRUS_LIMIT = { months: 8, days: 1 };

/** The ages and gaps are CDC's, for a child who starts on time. */
// prettier-ignore
export const US_SCHEDULE = {
  key: 'us',
  label: 'US',
  publisher: 'US Centers for Disease Control and Prevention (CDC)',
  edition: 'Clinical decision support data 4.64, 10 November 2025',
  leavesOut: 'Catch-up doses, extra doses for children at higher risk, COVID-19, and flu after the first season.',
  caution: 'US advice on some of these vaccines was changed and then disputed in 2026, after this edition.',
  vaccines: [
    { key: 'hepB', name: 'Hepatitis B', doses: [
      { from: weeks(0), before: weeks(4) },
      { from: months(1), before: justOver(months(3)), gaps: { 1: weeks(4) } },
      { from: months(6), before: justOver(months(19)), gaps: { 1: weeks(16), 2: weeks(8) } },
    ] },
    { key: 'rsv', name: 'RSV antibody', doses: [
      { from: weeks(0), limit: months(8), onlySome: 'Seasonal. Most babies do without it if born 14 days or more after their mother’s RSV vaccine.' },
    ] },
    { key: 'rotavirus', name: 'Rotavirus', doses: [
      { from: months(2), limit: weeks(15) },
      { ...AT_4_MONTHS, limit: ROTAVIRUS_LIMIT },
      { ...AT_6_MONTHS, limit: ROTAVIRUS_LIMIT, onlySome: 'The two-dose (monovalent) course has no third dose.' },
    ] },
    { key: 'dtap', name: 'DTaP', against: 'Diphtheria, tetanus, whooping cough', doses: [
      AT_2_MONTHS,
      AT_4_MONTHS,
      AT_6_MONTHS,
      { from: months(15), before: justOver(months(19)), gaps: { 3: months(6) } },
      { from: years(4), before: years(7), gaps: { 4: months(6) } },
    ] },
    { key: 'hib', name: 'Hib', against: 'Haemophilus influenzae type b', limit: years(5), doses: [
      AT_2_MONTHS,
      AT_4_MONTHS,
      { ...AT_6_MONTHS, onlySome: 'The three-dose (PRP-OMP) course has no dose at this age.' },
      { ...AT_12_MONTHS, gaps: { 2: weeks(8), 3: weeks(8) }, called: 'last dose' },
    ] },
    { key: 'pcv', name: 'Pneumococcal', limit: years(5), doses: [
      AT_2_MONTHS,
      AT_4_MONTHS,
      AT_6_MONTHS,
      { ...AT_12_MONTHS, gaps: { 3: weeks(8) } },
    ] },
    { key: 'polio', name: 'Polio', doses: [
      AT_2_MONTHS,
      AT_4_MONTHS,
      { ...AT_6_MONTHS, before: justOver(months(19)) },
      { ...AT_4_YEARS, gaps: { 3: months(6) } },
    ] },
    { key: 'flu', name: 'Flu', doses: [
      { from: months(6), onlySome: 'Seasonal, and given again each season.' },
      { from: months(6), gaps: { 1: weeks(4) }, onlySome: 'In the same season as dose 1, at least 4 weeks after it.' },
    ] },
    { key: 'mmr', name: 'MMR', against: 'Measles, mumps, rubella', doses: [
      AT_12_MONTHS,
      { ...AT_4_YEARS, gaps: { 1: weeks(4) } },
    ] },
    { key: 'varicella', name: 'Varicella', against: 'Chickenpox', doses: [
      AT_12_MONTHS,
      { ...AT_4_YEARS, gaps: { 1: weeks(12) } },
    ] },
    { key: 'hepA', name: 'Hepatitis A', doses: [
      { from: months(12), before: justOver(months(24)) },
      { from: months(18), gaps: { 1: months(6) } },
    ] },
  ],
};
