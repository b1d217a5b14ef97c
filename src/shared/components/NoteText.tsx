import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

/** A staff member's note inside a card. Renders nothing without text. */
export function NoteText({ text }: { text: string | null | undefined }): ReactNode {
  const styles = useStyles();
  return text ? (
    <View style={styles.note}>
      <AppText selectable>{text}</AppText>
    </View>
  ) : null;
}

const useStyles = createStyleHook(({ colors }) => ({
  note: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
}));
