import * as Notifications from 'expo-notifications';

import { TONE_RHYTHMS, type ToneName } from '../../../../../assets/tones/rhythms';
import type { NotificationChannel, NotificationLabels } from '../../handheldServices';

// Android fixes a channel's settings at creation. Increment this to change any but the name.
const CHANNEL_VERSION = 1;

interface ChannelSignal {
  /** A bundled WAV file. Without it, the system's notification sound plays. */
  soundFile?: string;
  vibrationPattern: number[];
}

function getToneSignal(toneName: ToneName): ChannelSignal {
  return { soundFile: `${toneName}.wav`, vibrationPattern: TONE_RHYTHMS[toneName] };
}

export const CHANNEL_SIGNALS: Record<NotificationChannel, ChannelSignal> = {
  priority1: getToneSignal('priority1'),
  priority2: getToneSignal('priority2'),
  priority3: getToneSignal('priority3'),
  warning: getToneSignal('warning'),
  status: { vibrationPattern: [0, 150] },
};

const CHANNELS = Object.keys(CHANNEL_SIGNALS) as NotificationChannel[];

export function getChannelId(channel: NotificationChannel): string {
  return `${channel}.v${CHANNEL_VERSION}`;
}

export async function registerAndroidChannels(
  channelNames: NotificationLabels['channelNames'],
): Promise<void> {
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  for (const channel of CHANNELS) {
    const { soundFile, vibrationPattern } = CHANNEL_SIGNALS[channel];
    await Notifications.setNotificationChannelAsync(getChannelId(channel), {
      name: channelNames[channel],
      importance: Notifications.AndroidImportance.MAX,
      // A `sound` key with no value would make the channel silent.
      ...(soundFile && { sound: soundFile }),
      audioAttributes: { usage: channel === 'status' ? NOTIFICATION : ALARM },
      enableVibrate: true,
      vibrationPattern,
      bypassDnd: true,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
  }
}

/** True when the user has turned off or silenced an alert or warning channel in system settings. */
export async function hasMutedAndroidChannel(): Promise<boolean> {
  const alarmChannelIds = CHANNELS.filter((channel) => channel !== 'status').map(getChannelId);
  const systemChannels = await Notifications.getNotificationChannelsAsync();
  return systemChannels
    .filter(({ id }) => alarmChannelIds.includes(id))
    .some(
      ({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || !sound,
    );
}
