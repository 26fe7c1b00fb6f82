import { stored } from './storage.js';
import { element, showSystemDialog } from './systemDialog.js';

const LABELS = { notifications: 'Notifications', camera: 'Camera' };

const answers = stored('permissions', {});

const answer = (name, isAllowed) =>
  answers.set({ ...answers.get(), [name]: isAllowed ? 'granted' : 'denied' });

export const permission = (name) => answers.get()[name] ?? 'undetermined';

const promptsByName = {};

const showPrompt = async (name) => {
  const choice = await showSystemDialog({
    title: `Allow Cradlenote to use ${LABELS[name]}?`,
    buttons: ['Deny', 'Allow'],
    modal: true,
  });
  answer(name, choice === 'Allow');
};

/** Prompts at most once for the permission `name`. Concurrent requests share that prompt. */
export const requestPermission = async (name) => {
  if (permission(name) === 'undetermined') {
    promptsByName[name] ??= showPrompt(name);
    await promptsByName[name];
  }
  return permission(name);
};

const permissionSwitch = ([name, label]) =>
  element(
    'label',
    {},
    label,
    element('input', {
      type: 'checkbox',
      checked: permission(name) === 'granted',
      onchange: ({ target }) => answer(name, target.checked),
    }),
  );

export const openPhoneSettings = async () => {
  await showSystemDialog({
    title: 'Phone settings',
    content: Object.entries(LABELS).map(permissionSwitch),
    buttons: ['Back to Cradlenote'],
    modal: true,
  });
  // The app hears that it is in the foreground again.
  document.dispatchEvent(new Event('visibilitychange'));
};
