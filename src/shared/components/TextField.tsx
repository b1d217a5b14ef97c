import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { MAX_FONT_SCALE, textVariants } from '../theme/typography';
import { createStyleHook, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label. */
  hint?: string;
  errorText: string | null;
}

export function TextField({
  label,
  hint,
  errorText,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          errorText !== null && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <ErrorText text={errorText} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  input: {
    ...textVariants.body,
    minHeight: sizes.mainAction,
    padding: spacing.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: sizes.emphasisBorder,
    borderColor: colors.fieldBorder,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.priority1 },
}));
