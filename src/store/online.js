// What only the server can do. Each of these fails without a network, and queues nothing.
import { changeSettings } from './settings.js';
import { withAccount } from './withAccount.js';

const request = (toRequest) => withAccount((account, input) => account.send(toRequest(input)));

/** The server first gets what is waiting, and this phone then pulls the outcome. */
const syncedRequest = (toRequest) =>
  withAccount(async (account, input) => {
    if (account.status().pending > 0) await account.sync();
    const reply = await account.send(toRequest(input));
    await account.sync();
    return reply;
  });

export const createInvite = syncedRequest((data) => ({ method: 'post', url: '/invites', data }));

export const mailInvite = request((data) => ({ method: 'post', url: '/invites/mail', data }));

const redeem = syncedRequest((data) => ({ method: 'post', url: '/invites/redeem', data }));

export const joinWithCode = (data) => async (dispatch) => {
  const baby = await dispatch(redeem(data));
  dispatch(changeSettings({ babyId: baby.id }));
};

export const removeMember = syncedRequest(({ babyId, userId }) => ({
  method: 'delete',
  url: `/members/${userId}`,
  params: { babyId },
}));

export const confirmMembers = syncedRequest((data) => ({
  method: 'post',
  url: `/babies/${data.baby.id}/restore`,
  data,
}));

export const deleteBaby = syncedRequest((babyId) => ({
  method: 'delete',
  url: `/babies/${babyId}`,
}));

export const rename = syncedRequest((data) => ({ method: 'put', url: '/me', data }));

export const changePassword = request((data) => ({ method: 'put', url: '/me/password', data }));

export const searchMedicines = request((q) => ({ url: '/medicines', params: { q } }));
