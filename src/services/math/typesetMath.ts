import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import { AmsConfiguration } from 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';
import { simplifySvg } from './simplifySvg';

interface TypesetMath {
  /** SVG markup in `currentColor`, with a `viewBox` and no size of its own. */
  svg: string;
  widthEm: number;
  heightEm: number;
  /** How far the expression extends below the baseline. */
  depthEm: number;
}

type Typesetter = (tex: string) => TypesetMath | null;

/** MathJax uses 1,000 units an em. The smaller divisor matches its glyphs to the reading font's size. */
const VIEW_BOX_UNITS_PER_EM = 980;

const resultsByTex = new Map<string, TypesetMath | null>();
let typesetter: Typesetter | undefined;

// Metro inlines imports at their first use, so MathJax loads here and not at launch.
function createTypesetter(): Typesetter {
  const adaptor = liteAdaptor();
  RegisterHTMLHandler(adaptor);
  const mathDocument = mathjax.document('', {
    InputJax: new TeX({ packages: ['base', AmsConfiguration.name] }),
    OutputJax: new SVG({ fontCache: 'none' }),
  });

  return tex => {
    const container: LiteElement = mathDocument.convert(tex, {
      display: false,
    });
    const element = adaptor.firstChild(container) as LiteElement;
    const shapes = adaptor.innerHTML(element);
    const viewBox: string | undefined = adaptor.getAttribute(
      element,
      'viewBox',
    );
    if (!viewBox || shapes.includes('data-mjx-error')) {
      return null;
    }
    const [, top = 0, width = 0, height = 0] = viewBox
      .split(' ')
      .map(units => Number(units) / VIEW_BOX_UNITS_PER_EM);
    return {
      svg: `<svg viewBox="${viewBox}">${simplifySvg(shapes)}</svg>`,
      widthEm: width,
      heightEm: height,
      depthEm: top + height,
    };
  };
}

/** Returns null when `tex` is not valid TeX. */
export function typesetMath(
  tex: string,
  mode: 'inline' | 'display',
): TypesetMath | null {
  const styledTex = mode === 'display' ? `\\displaystyle ${tex}` : tex;
  let result = resultsByTex.get(styledTex);
  if (result === undefined) {
    typesetter ??= createTypesetter();
    result = typesetter(styledTex);
    resultsByTex.set(styledTex, result);
  }
  return result;
}
