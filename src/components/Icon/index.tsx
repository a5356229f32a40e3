import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export const Icon = memo(function IconContent({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
