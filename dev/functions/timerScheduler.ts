import {
  cloudTasksScheduler,
  type DeadlineScheduler,
} from '../../functions/src/shared/deadlineScheduler';
import { logFailure } from '../../functions/src/shared/logFailure';

/**
 * The Tasks emulator ignores `scheduleTime`, so a timer delays the real enqueue. A reload of the
 * bundle loses the timers, and `reconcileSites` then processes their deadlines.
 */
export const timerScheduler: DeadlineScheduler = {
  enqueueTask(task) {
    setTimeout(
      () => {
        void logFailure(cloudTasksScheduler.enqueueTask(task), 'Failed to enqueue a delayed task', {
          alertId: task.alertId,
        });
      },
      Math.max(0, task.deadlineAt - Date.now()),
    );
    return Promise.resolve();
  },
};
