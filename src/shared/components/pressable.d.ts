import type { KeyboardEventHandler } from 'react';

// react-native-web supports this prop, but the React Native types omit it.
declare module 'react-native' {
  interface PressableProps {
    onKeyDown?: KeyboardEventHandler;
  }
}
