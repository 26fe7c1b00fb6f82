import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text`, if any, to VoiceOver and TalkBack, which do not announce the role "alert". */
export const useAnnouncement = (text) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
