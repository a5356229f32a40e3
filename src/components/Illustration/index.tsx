import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { drawings } from './drawings';

export type IllustrationName = keyof typeof drawings;

export function Illustration({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={180} height={150} viewBox="0 0 180 150">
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
