import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../Icon';

interface IconTileProps {
  icon: LucideIcon;
  isDestructive?: boolean;
  isLarge?: boolean;
}

export function IconTile({
  icon,
  isDestructive = false,
  isLarge = false,
}: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        isDestructive && styles.destructive,
        isLarge && styles.large,
      ]}
    >
      <Icon
        icon={icon}
        color={isDestructive ? 'danger' : 'text'}
        size={isLarge ? 26 : 20}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentSoft,
  },
  destructive: { backgroundColor: colors.dangerSoft },
  large: { width: 56, height: 56, borderRadius: radii.round },
}));
