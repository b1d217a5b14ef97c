import { initializeApp } from 'firebase-admin/app';

import { timerScheduler } from './timerScheduler';
import { createFunctions } from '../../functions/src/createFunctions';

// Without serviceAccountId, taskQueue().enqueue() requests the cloud metadata address.
initializeApp({ serviceAccountId: 'emulator@demo-beckon.invalid' });

module.exports = createFunctions(timerScheduler);
