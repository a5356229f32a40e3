import type { XmlAST } from 'react-native-svg';
import { brandColors } from '../../theme/colors';
import { getSerifFace } from '../../theme/fontFaces';

/** Gold is lighter than the text colour that a figure's opacities were chosen for. */
const SHADING_OPACITY_FACTOR = 2;

/** Shades a figure's regions in gold and sets its labels in the reading font. */
export function applyAppStyle(
  node: XmlAST,
  inheritedFontStyle?: unknown,
): XmlAST {
  const { fontStyle = inheritedFontStyle, ...props } = node.props;
  if (node.tag === 'text') {
    Object.assign(props, getSerifFace({ isItalic: fontStyle === 'italic' }));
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
