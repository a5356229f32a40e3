import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  icon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="smallLabel" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
