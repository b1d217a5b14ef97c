import { initializeApp } from 'firebase-admin/app';

// Without serviceAccountId, taskQueue().enqueue() requests the cloud metadata address.
initializeApp({ serviceAccountId: 'emulator@demo-beckon.invalid' });
