import type { XmlAST } from 'react-native-svg';
import { brandColors } from '../../theme/colors';
import { getSerifFont } from '../../theme/typography';

/** Gold is lighter than the text colour that a figure's opacities were chosen for. */
const SHADING_OPACITY_FACTOR = 2;

/** Shades a figure's regions in gold and sets its labels in the reading font. */
export function applyAppStyle(
  node: XmlAST,
  inheritedFontStyle?: unknown,
): XmlAST {
  // Each bundled face is its own family, so `fontStyle` becomes part of `fontFamily`.
  const { fontStyle = inheritedFontStyle, ...props } = node.props;
  if (node.tag === 'text') {
    props.fontFamily = getSerifFont(false, fontStyle === 'italic');
  } else if (props.fill === 'currentColor' && Number(props.fillOpacity) < 1) {
    props.fill = brandColors.gold;
    props.fillOpacity = String(
      Math.min(1, Number(props.fillOpacity) * SHADING_OPACITY_FACTOR),
    );
  }
  return {
    ...node,
    props,
    children: node.children.map(child =>
      typeof child === 'string' ? child : applyAppStyle(child, fontStyle),
    ),
  };
}
