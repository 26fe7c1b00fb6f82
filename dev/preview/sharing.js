import { nameOf } from './blobs.js';
import { stored } from './storage.js';
import { element, showSystemDialog } from './systemDialog.js';

const shares = stored('shares', []);

const record = (share) => shares.set([...shares.get(), share]);

const showText = (by, title) => async (text) => {
  record({ by, text });
  await showSystemDialog({ title, content: [text], buttons: ['Dismiss'] });
};

/** Text that would go to another app is shown, and a file is downloaded. */
export const createSharing = () => ({
  shareText: showText('text', 'Share sheet'),
  sendSms: showText('sms', 'Text message'),
  shareFile: async (uri, { mimeType }) => {
    const name = nameOf(uri);
    record({ by: 'file', name, mimeType });
    element('a', { href: uri, download: name }).click();
  },
});
