import type { PushChannel } from '../handheldServices';

/** Beckon uses no push vendor, so this channel has no token and receives no messages. */
export const pushChannel: PushChannel = {
  register: async () => null,
  onMessage: () => () => {},
  ack: async () => {},
};
