import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { applyAppStyle } from './applyAppStyle';

interface FigureDrawingProps {
  svg: string;
  /** Sets the width. The height follows the figure's aspect ratio. */
  style: StyleProp<ViewStyle>;
}

export function FigureDrawing({
  svg,
  style,
}: FigureDrawingProps): ReactElement {
  const { colors } = useTheme();
  const ast = useMemo(() => parse(svg, applyAppStyle), [svg]);
  const [, , width = 1, height = 1] = String(ast?.props.viewBox)
    .split(/[\s,]+/)
    .map(Number);

  return (
    <View style={[style, { aspectRatio: width / height }]}>
      <SvgAst
        ast={ast}
        override={{ width: '100%', height: '100%', color: colors.text }}
      />
    </View>
  );
}
