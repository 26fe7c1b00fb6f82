import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor refuses, which is no reason to fail the action.
const ignore = () => {};

export const feelStep = () => selectionAsync().catch(ignore);
export const feelSaved = () => notificationAsync(NotificationFeedbackType.Success).catch(ignore);
