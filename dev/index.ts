import { registerApp } from '../src/registerApp';
import { authPersistence } from '../src/shared/services/native/authPersistence';
import { createNativeServices } from '../src/shared/services/native/createNativeServices';
import { createEmulatorBackend } from './emulatorBackend';
import { createFakePushChannel } from './fakePushChannel';

const services = createNativeServices(createEmulatorBackend(authPersistence));

registerApp({
  ...services,
  handheld: services.handheld && { ...services.handheld, pushChannel: createFakePushChannel() },
});
