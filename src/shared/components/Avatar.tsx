import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFill } from '../theme/accents';
import { radii } from '../theme/metrics';
import { useFillStyle } from '../theme/useTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  isProminent?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isProminent = false }: AvatarProps): ReactNode {
  const fill = getFill(isProminent ? 'primary' : 'neutral', isProminent);
  return (
    <View aria-hidden style={[styles.avatar, isProminent && styles.prominent, useFillStyle(fill)]}>
      <AppText
        variant={isProminent ? 'cardTitle' : 'secondaryStrong'}
        color={fill.foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  prominent: { width: 52, height: 52 },
});
