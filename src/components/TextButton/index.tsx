import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

export function TextButton({
  label,
  color,
  icon,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="smallLabel" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
