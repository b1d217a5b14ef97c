import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useIsHandheld } from '../hooks/useServices';
import { opacities } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shows a press, and shows focus on devices that use a remote or keyboard. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  const isHandheld = useIsHandheld();
  const [isFocused, setIsFocused] = useState(false);

  // In a browser, Pressable handles the space bar only for the button role.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === ' ' && pressableProps['aria-checked'] !== undefined) {
      event.preventDefault();
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [
        style,
        pressed && !pressableProps.disabled && styles.pressed,
        isFocused && !isHandheld && styles.focused,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pressed: { opacity: opacities.pressed },
  // Two rings in opposite colours, so that one of them shows on any background.
  focused: { boxShadow: `0 0 0 3px ${colors.background}, 0 0 0 7px ${colors.text}` },
}));
