import { stored } from './storage.js';
import { element, showSystemDialog } from './systemDialog.js';

const LABELS = { notifications: 'Notifications', camera: 'Camera', gallery: 'Photos' };

const answers = stored('permissions', {});

const answer = (name, isAllowed) =>
  answers.set({ ...answers.get(), [name]: isAllowed ? 'granted' : 'denied' });

export const permission = (name) => answers.get()[name] ?? 'undetermined';

/** As on a phone, the question is asked once. After that only the phone's settings change it. */
export const requestPermission = async (name) => {
  if (permission(name) === 'undetermined') {
    const choice = await showSystemDialog({
      title: `Allow Cradlenote to use ${LABELS[name]}?`,
      buttons: ['Deny', 'Allow'],
      modal: true,
    });
    answer(name, choice === 'Allow');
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
