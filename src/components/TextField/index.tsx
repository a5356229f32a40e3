import type { LucideIcon } from 'lucide-react-native';
import {
  type ComponentPropsWithRef,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { TextInput, View } from 'react-native';
import {
  BUTTON_HEIGHT,
  GUTTER,
  MIN_TOUCH_SIZE,
  radii,
} from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface TextFieldProps extends ComponentPropsWithRef<
  typeof TextInput
> {
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** A pill for a top bar, whose label is for screen readers only. */
  isCompact?: boolean;
}

export function TextField({
  label,
  icon,
  trailing,
  hint,
  error,
  isCompact = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isCompact && <AppText variant="smallLabel">{label}</AppText>}
      <View
        style={[
          styles.frame,
          Boolean(trailing) && styles.withTrailing,
          isCompact && styles.compact,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" size={18} />}
        <TextInput
          aria-label={label}
          // iOS has no live regions, so VoiceOver reads the error with the field.
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 8 },
  frame: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withTrailing: { paddingRight: 4 },
  compact: { minHeight: MIN_TOUCH_SIZE + 2, borderRadius: radii.round },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {
    minHeight: 88,
    marginVertical: 12,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
