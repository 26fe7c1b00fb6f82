// A walk through every screen, for the screenshots and the accessibility checks.

const back = (phone) => phone.tap('Back');
const close = (phone) => phone.tap('Close');
const row = (title) => (phone) => phone.open(title);
const tapping = (name) => (phone) => phone.tap(name);
const tab = (name) => (phone) => phone.tab(name);
const sheetFor = (type) => [`entry-${type}`, (phone) => phone.quickEntry(type), close];

const PASTED = `Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes
Feed,2026-05-06 15:10,,,Formula,Bottle,135ml,
Feed,2026-05-06 18:10,,,Formula,Bottle,600ml,
Feed,soon,,,Formula,Bottle,90ml,`;

const previewImport = async (phone) => {
  await phone.type('Paste an export', PASTED);
  await phone.tap('Read the text');
};

// Each stop is its name, the way there, and the ways back.
export const SIGNED_OUT_STOPS = [
  ['sign-in', () => {}],
  ['sign-up', tapping('New here? Sign up')],
  ['sign-up-errors', tapping('Create account'), back],
  ['forgot-password', tapping('Forgot password?')],
  [
    'check-mail',
    (phone) => phone.type('E-mail', 'someone@example.com').then(() => phone.tap('Send the link')),
    tapping('Go to sign in'),
  ],
];

export const STOPS = [
  ['today', () => {}],
  ['all-types', tapping('More record types'), tapping('Fewer record types')],
  ...['nursing', 'formula', 'sleep', 'poop', 'temperature', 'medicine', 'weight'].map(sheetFor),
  ['last-24-hours', (phone) => phone.total('milk').click(), close],
  ['calendar', tapping(/open the calendar$/), close],
  ['babies', tapping(/switch baby$/)],
  ['add-baby', tapping('Add or join another baby')],
  ['join', (phone) => phone.choose('Join with code'), back],
  ['sync', (phone) => phone.badge.click(), back],
  ['timer', (phone) => phone.quickEntry('nursing').then(() => phone.tap('Start left timer')), back],
  ['today-busy', (phone) => phone.hold('sleep')],
  ['edit-entry', (phone) => phone.entries.first().click()],
  ['confirm', tapping('Delete'), (phone) => phone.agree('Cancel'), close],
  ['week', tab('Graphs')],
  ['growth', (phone) => phone.choose('Growth')],
  ['notebook', tab('Notebook')],
  ['allergies', row('Allergies'), back],
  ['sick-days', row('Sick days'), back],
  ['appointments', row('Appointments')],
  ['appointment', tapping('Add Appointment'), back, back],
  ['vaccines', row('Vaccines'), back],
  ['visits', row('Check-ups'), back],
  ['milestones', row('Milestones'), back],
  ['birth', row('Birth'), back],
  ['mother', row('Pregnancy')],
  ['pregnancy-check', tapping('Add Pregnancy check-up'), back, back],
  ['summary', tapping('Summary for the doctor'), back],
  ['diary', tab('Diary')],
  ['diary-editor', tapping('Write today'), back],
  ['settings', tab('Settings')],
  ['profile', row('Baby profile'), back],
  ['sharing', row('Sharing'), back],
  ['record-types', row('Record types'), back],
  ['import', row('Import')],
  ['import-preview', previewImport, back],
  ['export', row('Export'), back],
  ['account', row('Account')],
  ['change-password', row('Change password'), back],
  ['delete-account', row('Delete account'), back, back],
  ['privacy', row('Privacy'), back],
  ['about', row('About'), back],
];

/** Stops that only a log with a history has. */
export const HISTORY_STOPS = [
  [
    'day-figures',
    (phone) =>
      phone.tab('Graphs').then(() => phone.page.getByRole('img', { name: /^Rhythm/ }).click()),
    close,
  ],
  ['photo', (phone) => phone.tab('Diary').then(() => phone.tap('Photo 2')), back],
];

/** Calls `look(name)` at each stop. */
export const tour = async (phone, stops, look) => {
  for (const [name, go, ...waysBack] of stops) {
    await go(phone);
    await look(name);
    for (const leave of waysBack) await leave(phone);
  }
};
