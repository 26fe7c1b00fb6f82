import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { refreshDevice } from '../refreshDevice.js';

const SYNC_TASK_NAME = 'sync';
const MIN_INTERVAL_MINUTES = 15;

/**
 * Registers the headless tasks. Without push, the periodic sync is the only way that a closed app
 * receives the partner's entries. The OS schedules it, at most every MIN_INTERVAL_MINUTES.
 */
export const registerBackgroundTasks = ({ services, logbook }) => {
  defineTask(SYNC_TASK_NAME, async () => {
    await logbook.open();
    await logbook.account?.sync();
    await refreshDevice({ services, logbook });
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });

  // Android calls this handler when a widget is added or resized, and every updatePeriodMillis.
  registerWidgetTaskHandler(() => refreshDevice({ services, logbook }));
};
