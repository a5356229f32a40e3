import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface CalloutProps {
  icon: LucideIcon;
  message: string;
  action?: ReactNode;
  /** Uses the card colour, because the default fill matches the header gradient. */
  isOnGradient?: boolean;
}

export function Callout({
  icon,
  message,
  action,
  isOnGradient = false,
}: CalloutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.callout, isOnGradient && styles.onGradient]}>
      <Icon icon={icon} size={18} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  onGradient: { backgroundColor: colors.card },
  message: { flex: 1, paddingVertical: 13 },
}));
