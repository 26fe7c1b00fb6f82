// The addresses by which widgets and notifications open the app. app.json registers the scheme.

export const LINK_PREFIX = 'cradlenote://';

const linkTo = (path, babyId) => `${LINK_PREFIX}${path}?babyId=${babyId}`;

export const quickEntryLink = (type, babyId) => linkTo(`log/${type}`, babyId);
export const todayLink = (babyId) => linkTo('today', babyId);
export const notebookLink = (babyId) => linkTo('notebook', babyId);
