/** The badge's words, icon and colour for the state of the outbox. */
export const describeSync = ({ connection, behind, waiting, pending }) => {
  const count = pending > 0 && `pending (${pending})`;
  if (connection === 'offline') {
    const text = ['offline', count].filter(Boolean).join(' · ');
    return { text, icon: 'cloud-off-outline', colour: 'muted' };
  }
  if (connection !== 'online' || waiting) {
    return { text: count || 'paused', icon: 'cloud-alert-outline', colour: 'health' };
  }
  if (count || behind)
    return { text: count || 'syncing', icon: 'cloud-sync-outline', colour: 'milk' };
  return { text: 'synced', icon: 'cloud-check-outline', colour: 'care' };
};
