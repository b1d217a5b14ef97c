// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { withHandheldTarget } from './plugins/withHandheldTarget';
import { withSharedSettings } from './plugins/withSharedSettings';
import { withTvTarget } from './plugins/withTvTarget';

/** Extends app.json for phones and tablets, or for TVs when EXPO_TV is set. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const isTv = ['1', 'true'].includes(process.env.EXPO_TV ?? '');
  const sharedConfig = withSharedSettings(config as ExpoConfig);
  return isTv ? withTvTarget(sharedConfig) : withHandheldTarget(sharedConfig);
}
