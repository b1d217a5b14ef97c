import { getFunctions } from 'firebase-admin/functions';

export interface DeadlineTask {
  alertId: string;
  deadlineAt: number;
}

export interface DeadlineScheduler {
  /** Arranges one call of `processAlertDeadline` at `task.deadlineAt`. */
  enqueueTask: (task: DeadlineTask) => Promise<void>;
}

export const cloudTasksScheduler: DeadlineScheduler = {
  enqueueTask: (task) =>
    getFunctions()
      .taskQueue<DeadlineTask>('processAlertDeadline')
      .enqueue(task, { scheduleTime: new Date(task.deadlineAt) }),
};
