import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getSpokenText, getWrittenText } from '../../domain/richText/plainText';
import { useFontScale } from '../../hooks/useFontScale';
import { typesetMath } from '../../services/math/typesetMath';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { AppText } from '../AppText';
import { MathScrollView } from './MathScrollView';
import type { TextAppearance } from './TextSpans';

/** The distance from the middle of a line of Source Serif to its baseline. */
const BASELINE_OFFSET_EM = 0.35;
/** Inline math wider than this may exceed its line on a small phone, so it can scroll. */
const MAX_STATIC_WIDTH = 100;
/** Space inside the Svg, so that pixel rounding cannot clip an outermost stroke such as the bar of ≤. */
const VERTICAL_PADDING = 1;

interface MathExpressionProps extends TextAppearance {
  tex: string;
  mode: 'inline' | 'display';
}

/** Math padded so that centring it on a line of text puts both on one baseline. */
export function MathExpression({
  tex,
  mode,
  variant,
  color = 'text',
}: MathExpressionProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = typography[variant].fontSize * useFontScale();
  const math = typesetMath(tex, mode);

  if (!math) {
    return (
      <AppText variant={variant} color={color}>
        {getWrittenText([{ kind: 'math', tex }])}
      </AppText>
    );
  }

  const width = math.widthEm * fontSize;
  const height = math.heightEm * fontSize + 2 * VERTICAL_PADDING;
  const extentBelowMiddle =
    (math.depthEm + BASELINE_OFFSET_EM) * fontSize + VERTICAL_PADDING;
  const extentAboveMiddle = height - extentBelowMiddle;
  const halfHeight = Math.max(extentAboveMiddle, extentBelowMiddle);

  const drawing = (
    <View
      style={{
        height: 2 * halfHeight,
        paddingTop: halfHeight - extentAboveMiddle,
      }}
    >
      <View style={{ width, height }}>
        {/* Native Svg truncates a numeric size to whole points. */}
        <SvgXml
          xml={math.svg}
          width="100%"
          height="100%"
          color={colors[color]}
        />
      </View>
    </View>
  );

  return width > MAX_STATIC_WIDTH ? (
    <MathScrollView contentWidth={width}>{drawing}</MathScrollView>
  ) : (
    drawing
  );
}

export function DisplayMath({
  tex,
  ...appearance
}: { tex: string } & TextAppearance): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={getSpokenText([{ kind: 'math', tex }])}
      style={styles.display}
    >
      <MathExpression tex={tex} mode="display" {...appearance} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', justifyContent: 'center' },
});
