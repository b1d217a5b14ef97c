import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions';
import { cloudTasksScheduler } from './shared/deadlineScheduler';

initializeApp();

module.exports = createFunctions(cloudTasksScheduler);
