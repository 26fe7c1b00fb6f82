import { nameOfMember } from '@cradlenote/core/members.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { selectUser } from '../store/session.js';
import { useLog } from './useLog.js';

/** Who shares the shown baby. One that was made offline has only its maker so far. */
export const useMembers = () => {
  const user = useSelector(selectUser);
  const pulled = useLog('state', { babyId: useShownBaby().id, key: 'members' });
  return useMemo(() => {
    const all = pulled ?? [{ userId: user.id, displayName: user.displayName, role: 'owner' }];
    return {
      members: all.filter(({ leftAt }) => !leftAt),
      isOwner: all.some(({ userId, role }) => userId === user.id && role === 'owner'),
      nameOf: (userId) => (pulled === undefined ? '' : nameOfMember(all, userId)),
    };
  }, [pulled, user]);
};
