import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../theme/theme';
import { drawings } from './drawings';

/** Keeps an empty state's buttons clear of the tab bar and toasts on a small phone. */
const NARROW_LAYOUT_SCALE = 0.55;

export type IllustrationName = keyof typeof drawings;

export function Illustration({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  const { colors } = useTheme();
  const scale = useIsNarrowLayout() ? NARROW_LAYOUT_SCALE : 1;
  return (
    <Svg
      aria-hidden
      width={180 * scale}
      height={150 * scale}
      viewBox="0 0 180 150"
    >
      <Circle cx={90} cy={75} r={70} fill={colors.accentSoft} />
      <G
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawings[name](colors)}
      </G>
    </Svg>
  );
}
