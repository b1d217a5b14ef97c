import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { timerScheduler } from './timerScheduler';

// Without serviceAccountId, taskQueue().enqueue() requests the cloud metadata address.
initializeApp({ serviceAccountId: 'emulator@demo-beckon.invalid' });

module.exports = createFunctions(timerScheduler);
