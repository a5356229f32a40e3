import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.summaryCard} />
      <Path
        d="M48 71A23 23 0 1 1 71 48"
        fill="none"
        stroke={brandColors.white}
        strokeWidth={13}
      />
      <Path d="M53 53h28a28 28 0 0 1-28 28z" fill={brandColors.gold} />
    </Svg>
  );
}
