import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'send-outbox';
// The shortest interval that Android allows. Both systems treat it as a minimum, not a schedule.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope of the entry point, as the system runs the task with no UI. */
export function registerBackgroundSending(sendOutbox) {
  defineTask(TASK_NAME, async () => {
    await sendOutbox();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
