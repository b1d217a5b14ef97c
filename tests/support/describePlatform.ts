import { Platform } from 'react-native';

/** Declares the tests in `body` only under the Jest preset for `platform`. */
export function describePlatform(platform: 'android' | 'ios', body: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, body);
  }
}
