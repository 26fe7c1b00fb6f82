// Navigation steps that reach every screen in turn, for screenshots and accessibility checks.

const pressButton = (name) => (driver) => driver.pressButton(name);
const openRow = (title) => (driver) => driver.openRow(title);
const openTab = (name) => (driver) => driver.openTab(name);
const openQuickEntry = (type) => (driver) => driver.openQuickEntry(type);
const selectOption = (name) => (driver) => driver.selectOption(name);
const fillField = (name, text) => (driver) => driver.fillField(name, text);
const goBack = pressButton('Back');
const closeSheet = pressButton('Close');

const FORM_TYPES = ['nursing', 'formula', 'sleep', 'poop', 'temperature', 'medicine', 'weight'];

const IMPORT_TEXT = `Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes
Feed,2025-05-06 15:10,,,Formula,Bottle,135ml,
Feed,2025-05-06 18:10,,,Formula,Bottle,600ml,
Feed,soon,,,Formula,Bottle,90ml,`;

// prettier-ignore
export const SIGNED_OUT_SCREENS = [
  { name: 'sign-in' },
  { name: 'sign-up', enter: [pressButton('New here? Sign up'), pressButton('Create account')], exit: [goBack] },
  { name: 'forgot-password', enter: [pressButton('Forgot password?')] },
  { name: 'check-mail', enter: [fillField('E-mail', 'someone@example.com'), pressButton('Send the link')], exit: [pressButton('Go to sign in')] },
];

/** The signed-in screens by group. Each group starts from any tab. */
// prettier-ignore
export const SCREEN_GROUPS = {
  today: [
    { name: 'today', enter: [openTab('Today')] },
    { name: 'all-types', enter: [pressButton('More record types')], exit: [pressButton('Fewer record types')] },
    ...FORM_TYPES.map((type) => ({ name: `entry-${type}`, enter: [openQuickEntry(type)], exit: [closeSheet] })),
    { name: 'last-24-hours', enter: [(driver) => driver.getTotal('milk').click()], exit: [closeSheet] },
    { name: 'calendar', enter: [pressButton(/open the calendar$/)], exit: [closeSheet] },
    { name: 'babies', enter: [pressButton(/switch baby$/)] },
    { name: 'add-baby', enter: [pressButton('Add or join another baby')] },
    { name: 'join', enter: [selectOption('Join with code')], exit: [goBack] },
    { name: 'sync', enter: [pressButton(/^Sync: /)], exit: [goBack] },
    { name: 'timer', enter: [openQuickEntry('nursing'), pressButton('Start left timer')], exit: [goBack] },
    { name: 'today-running', enter: [(driver) => driver.longPressTile('sleep')] },
    { name: 'edit-entry', enter: [(driver) => driver.entryRows.first().click()] },
    { name: 'confirm', enter: [pressButton('Delete')], exit: [pressButton('Cancel'), closeSheet] },
  ],
  notebook: [
    { name: 'notebook', enter: [openTab('Notebook')] },
    { name: 'allergies', enter: [openRow('Allergies')], exit: [goBack] },
    { name: 'sick-days', enter: [openRow('Sick days')], exit: [goBack] },
    { name: 'appointments', enter: [openRow('Appointments')] },
    { name: 'appointment', enter: [pressButton('Add Appointment')], exit: [goBack, goBack] },
    { name: 'vaccines', enter: [openRow('Vaccines')], exit: [goBack] },
    { name: 'visits', enter: [openRow('Check-ups')], exit: [goBack] },
    { name: 'milestones', enter: [openRow('Milestones')], exit: [goBack] },
    { name: 'birth', enter: [openRow('Birth')], exit: [goBack] },
    { name: 'mother', enter: [openRow('Pregnancy')] },
    { name: 'pregnancy-check', enter: [pressButton('Add Pregnancy check-up')], exit: [goBack, goBack] },
    { name: 'summary', enter: [pressButton('Summary for the doctor')], exit: [goBack] },
  ],
  graphsAndDiary: [
    { name: 'growth', enter: [openTab('Graphs'), selectOption('Growth')] },
    { name: 'week', enter: [selectOption('Week')] },
    { name: 'diary', enter: [openTab('Diary')] },
    { name: 'diary-editor', enter: [pressButton('Write today')], exit: [goBack] },
  ],
  settings: [
    { name: 'settings', enter: [openTab('Settings')] },
    { name: 'profile', enter: [openRow('Baby profile')], exit: [goBack] },
    { name: 'sharing', enter: [openRow('Sharing')], exit: [goBack] },
    { name: 'record-types', enter: [openRow('Record types')], exit: [goBack] },
    { name: 'import', enter: [openRow('Import')] },
    { name: 'import-preview', enter: [fillField('Paste an export', IMPORT_TEXT), pressButton('Read the text')], exit: [goBack] },
    { name: 'export', enter: [openRow('Export')], exit: [goBack] },
    { name: 'account', enter: [openRow('Account')] },
    { name: 'change-password', enter: [openRow('Change password')], exit: [goBack] },
    { name: 'delete-account', enter: [openRow('Delete account')], exit: [goBack, goBack] },
    { name: 'privacy', enter: [openRow('Privacy')], exit: [goBack] },
    { name: 'about', enter: [openRow('About')], exit: [goBack] },
  ],
  // These screens are reachable only with entries and photos.
  history: [
    { name: 'day-figures', enter: [openTab('Graphs'), (driver) => driver.getChart(/^Rhythm/).click()], exit: [closeSheet] },
    { name: 'photo', enter: [openTab('Diary'), pressButton('Photo 2')], exit: [goBack] },
  ],
};

/** Navigates to each of `screens`, and awaits `onScreen(name)` there. */
export const visitScreens = async (driver, screens, onScreen) => {
  for (const { name, enter = [], exit = [] } of screens) {
    for (const runStep of enter) await runStep(driver);
    await onScreen(name);
    for (const runStep of exit) await runStep(driver);
  }
};
