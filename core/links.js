// The addresses by which widgets and notifications open the app. app.json registers the scheme.
import { TYPE_KEYS } from './recordTypes.js';

const LINK_PREFIX = 'cradlenote://';

const linkTo = (path, babyId) => `${LINK_PREFIX}${path}?babyId=${babyId}`;

export const quickEntryLink = (type, babyId) => linkTo(`log/${type}`, babyId);
export const todayLink = (babyId) => linkTo('today', babyId);
export const notebookLink = (babyId) => linkTo('notebook', babyId);

const LINK = new RegExp(`^${LINK_PREFIX}(today|notebook|log/(\\w+))/?(?:\\?babyId=([\\w-]+))?$`);

/** `{ tab, type, babyId }`, or null for any other address. */
export const readLink = (url) => {
  const [, path, type, babyId] = url.match(LINK) ?? [];
  if (!path || (type && !TYPE_KEYS.includes(type))) return null;
  return { tab: path === 'notebook' ? 'Notebook' : 'Today', type, babyId };
};
