import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { BUTTON_HEIGHT, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const PALETTES = {
  primary: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  secondary: { fill: 'card', border: 'border', label: 'text' },
  accent: { fill: 'accent', border: 'accent', label: 'onAccent' },
  danger: { fill: 'danger', border: 'danger', label: 'onStatus' },
  disabled: {
    fill: 'progressTrack',
    border: 'progressTrack',
    label: 'textMuted',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof PALETTES, 'disabled'>;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores presses without changing the button's look. */
  isLocked?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  isLocked = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const palette = PALETTES[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isLocked}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
        },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[palette.label]} />}
      {icon && !isLoading && <Icon icon={icon} color={palette.label} />}
      <AppText
        variant="button"
        color={palette.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={palette.label} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
