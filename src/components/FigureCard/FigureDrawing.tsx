import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { getSerifFont } from '../../theme/typography';

/** Replaces `font-style` with the matching font file, because each bundled face is its own family. */
function applyFonts(node: XmlAST, inheritedFontStyle?: unknown): XmlAST {
  const { fontStyle = inheritedFontStyle, ...props } = node.props;
  return {
    ...node,
    props:
      node.tag === 'text'
        ? { ...props, fontFamily: getSerifFont(false, fontStyle === 'italic') }
        : props,
    children: node.children.map(child =>
      typeof child === 'string' ? child : applyFonts(child, fontStyle),
    ),
  };
}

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
  const ast = useMemo(() => parse(svg, applyFonts), [svg]);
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
