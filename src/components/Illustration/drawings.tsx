import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../theme/colors';

/** Shapes on a 180 × 150 canvas. They inherit the outline and the card fill from `Illustration`. */
export const drawings = {
  answerSheet: colors => (
    <>
      <G transform="rotate(-7 84 76)">
        <Rect x={42} y={22} width={84} height={108} rx={12} />
        <Circle cx={62} cy={50} r={7} />
        <Circle cx={62} cy={76} r={7} fill={colors.accent} />
        <Circle cx={62} cy={102} r={7} />
        <Path d="M79 76h26" />
        <Path d="M79 50h32M79 102h30" opacity={0.3} />
      </G>
      <G transform="rotate(35 140 80)">
        <Rect
          x={132}
          y={42}
          width={16}
          height={60}
          rx={3}
          fill={colors.accent}
        />
        <Path d="M132 102h16l-8 17z" />
      </G>
    </>
  ),
  flag: colors => (
    <>
      <Rect
        x={36}
        y={58}
        width={104}
        height={66}
        rx={12}
        transform="rotate(-8 88 91)"
      />
      <Rect x={40} y={68} width={106} height={62} rx={12} />
      <Path d="M56 98h52" />
      <Path d="M56 113h72" opacity={0.3} />
      <Path
        d="M92 24c16-9 26 9 44 0v32c-18 9-28-9-44 0z"
        fill={colors.accent}
      />
      <Path d="M92 18v66" />
    </>
  ),
  chart: colors => (
    <>
      <Rect x={30} y={30} width={120} height={96} rx={12} />
      <Rect x={48} y={90} width={20} height={22} rx={4} />
      <Rect x={80} y={76} width={20} height={36} rx={4} />
      <Rect x={112} y={56} width={20} height={56} rx={4} fill={colors.accent} />
      <Path d="M48 72l18-14 12 5 20-17m-10-1h11v11" fill="none" />
    </>
  ),
  download: colors => (
    <>
      <Path d="M56 104a25 25 0 0 1-3-50 36 36 0 0 1 69-6 28 28 0 0 1 4 56z" />
      <Circle cx={90} cy={104} r={25} fill={colors.accent} />
      <Path
        d="M90 92v24m-10-10 10 10 10-10"
        fill="none"
        stroke={colors.onAccent}
      />
    </>
  ),
  book: colors => (
    <>
      <Path d="M90 46c-16-12-38-13-60-8v76c22-5 44-4 60 8z" />
      <Path d="M90 46c16-12 38-13 60-8v76c-22-5-44-4-60 8z" />
      <Path
        d="M44 58c12-1 22 0 32 5M44 75c12-1 22 0 32 5M44 92c12-1 22 0 32 5M104 97c10-5 20-6 32-5"
        fill="none"
        opacity={0.3}
      />
      <Path d="M116 36v40l9-8 9 7V35z" fill={colors.accent} />
    </>
  ),
  magnifier: colors => (
    <>
      <Rect x={38} y={22} width={82} height={104} rx={12} />
      <Path d="M54 46h48M54 64h26M54 82h20M54 100h24" opacity={0.3} />
      <Rect
        x={128}
        y={104}
        width={13}
        height={34}
        rx={6}
        transform="rotate(-45 134 118)"
      />
      <Circle cx={108} cy={90} r={27} fill={colors.accent} />
      <Path d="M93 88a16 16 0 0 1 13-13" fill="none" stroke={colors.onAccent} />
    </>
  ),
  warning: colors => (
    <>
      <G transform="rotate(-6 80 74)">
        <Rect x={38} y={22} width={82} height={104} rx={12} />
        <Path d="M54 46h48M54 64h36M54 82h22" opacity={0.3} />
      </G>
      <Path
        d="M110 68a9 9 0 0 1 16 0l27 48a9 9 0 0 1-8 13H91a9 9 0 0 1-8-13z"
        fill={colors.accent}
      />
      <Path d="M118 85v19m0 11v1" stroke={colors.onAccent} strokeWidth={4} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;
