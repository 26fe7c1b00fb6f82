import { otherVersionsOf, versionKey } from '@cradlenote/core/diary.js';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { discardDraft, keepDraft, saveDraft } from '../store/diary.js';
import { useAttempt } from './useAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';

const NOTHING = { text: '', photoIds: [], newPhotoIds: [], seen: [] };

const startFrom = (stored) =>
  stored
    ? { ...NOTHING, text: stored.text, photoIds: stored.photoIds, seen: [versionKey(stored)] }
    : NOTHING;

/** A day's draft. Each change is kept on the phone, so that a closed app loses none of it. */
export const useDiaryDraft = (day, stored, keptDraft) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [own, setOwn] = useState(keptDraft);
  const latest = useRef(keptDraft);
  const draft = own ?? startFrom(stored);
  const leave = useLeaveGuard(Boolean(own), () =>
    attempt(() => dispatch(discardDraft(day, draft))),
  );
  const finish = (final) => dispatch(saveDraft(day, final)).then(leave);

  return {
    draft,
    /** Takes a function of the latest draft, since a photo can be ready in the middle of typing. */
    change: (toChanges) => {
      const last = latest.current ?? draft;
      latest.current = { ...last, ...toChanges(last) };
      setOwn(latest.current);
      attempt(() => dispatch(keepDraft(day, latest.current)));
    },
    save: () => (own ? finish(own) : leave()),
    remove: () => {
      const seen = [stored, ...otherVersionsOf(stored)].map(versionKey);
      return finish({ ...draft, text: '', photoIds: [], seen });
    },
  };
};
