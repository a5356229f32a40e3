import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  isActive = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isActive && styles.active,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        color={isActive ? 'onAccent' : 'text'}
        isFilled={isActive}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
