// Multi-step user actions that several test files share. `phone` is a driver from fixtures.js.

export const logFormula = async (phone, { amount, unit = 'ml', time }) => {
  await phone.openQuickEntry('formula');
  await phone.fillField(`Amount in ${unit}`, amount);
  if (time) await phone.pickValue('Time', time);
  await phone.saveForm();
};

export const logSleep = async (phone, { start, end }) => {
  await phone.openQuickEntry('sleep');
  await phone.pickValue('Start', start);
  await phone.pressButton('Set the end');
  await phone.pickValue('End', end);
  await phone.saveForm();
};

/** Saves an entry of `type` with the form's default values. */
export const logDefaultEntry = async (phone, type) => {
  await phone.openQuickEntry(type);
  await phone.saveForm();
};

export const startTimer = async (phone, side) => {
  await phone.openQuickEntry('nursing');
  await phone.pressButton(`Start ${side} timer`);
  await phone.getButton(/Running$/).waitFor();
};

/** Turns the feed reminder on, and answers the permission prompt with `permissionAnswer`. */
export const enableReminder = async (phone, permissionAnswer = 'Allow') => {
  await phone.openTab('Settings');
  await phone.toggleSwitch('Feed reminder');
  await phone.pressButton(permissionAnswer);
};

export const switchBaby = async (phone, name) => {
  await phone.pressButton(/switch baby$/);
  await phone.selectOption(new RegExp(`^${name}`));
};

export const openSettingsRow = async (phone, title) => {
  await phone.openTab('Settings');
  await phone.openRow(title);
};

export const openNotebookRow = async (phone, title) => {
  await phone.openTab('Notebook');
  await phone.openRow(title);
};

export const joinWithCode = async (phone, code) => {
  await phone.selectOption('Join with code');
  await phone.fillField('Invite code', code);
  await phone.pressButton('Join');
};

/** Presses `buttonName`, and returns the path of the file that the fake share sheet downloads. */
export const downloadSharedFile = async (phone, buttonName) => {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.pressButton(buttonName);
  return (await downloadEvent).path();
};

export const readReminderTimes = async (phone) =>
  (await phone.readDeviceState('reminders'))?.map(({ at }) => at);
