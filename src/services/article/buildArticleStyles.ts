import { GUTTER, radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { fonts, typography } from '../../theme/typography';

export interface ArticleLayout {
  theme: Theme;
  fontScale: number;
  bottomInset: number;
}

function buildFontFace(fontName: string): string {
  const extension = fontName.startsWith('Metropolis') ? 'otf' : 'ttf';
  return `@font-face { font-family: '${fontName}'; src: local('${fontName}'), url('${fontName}.${extension}'); }`;
}

export function buildArticleStyles({
  theme,
  fontScale,
  bottomInset,
}: ArticleLayout): string {
  const { colors, scheme } = theme;
  return `
    ${Object.values(fonts).map(buildFontFace).join('\n')}
    html { color-scheme: ${scheme}; font-size: ${typography.reading.fontSize * fontScale}px; -webkit-text-size-adjust: none; }
    body { margin: 0; padding: 8px ${GUTTER + 4}px ${bottomInset + 32}px; background: ${colors.background}; color: ${colors.text}; font: 1rem/1.55 '${fonts.serif}', serif; overflow-wrap: break-word; }
    h1, h2, h3, th, strong, em { font-weight: normal; font-style: normal; }
    h1, h2, h3 { font-family: '${fonts.bold}', sans-serif; line-height: 1.22; }
    h1 { font-size: 1.55rem; margin: 14px 0 18px; }
    h2 { font-size: 1.1rem; margin: 1.7em 0 0.5em; }
    h3 { font-size: 0.95rem; margin: 1.5em 0 0.4em; }
    p, ul, ol { margin: 0 0 0.85em; }
    ul, ol { padding-left: 1.3em; }
    li { margin-bottom: 0.35em; }
    strong { font-family: '${fonts.serifBold}', serif; }
    em { font-family: '${fonts.serifItalic}', serif; }
    strong em, em strong { font-family: '${fonts.serifBoldItalic}', serif; }
    blockquote { margin: 1em 0; padding: 14px 16px; border-radius: ${radii.control}px; background: ${colors.accentSoft}; }
    blockquote > :last-child { margin-bottom: 0; }
    table { width: 100%; margin: 1em 0; border-collapse: collapse; font-size: 0.88rem; line-height: 1.4; }
    th, td { padding: 9px 14px 9px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: baseline; }
    th { font: 0.72rem/1.4 '${fonts.semiBold}', sans-serif; color: ${colors.textMuted}; }
    .caption { display: inline-block; padding: 6px 10px; border-radius: ${radii.badge}px; background: ${colors.accentSoft}; font: 0.68rem/1.35 '${fonts.semiBold}', sans-serif; }
    .blank { letter-spacing: -0.1em; }
    .math { display: inline-block; max-width: 100%; }
    .math > svg { display: block; width: 100%; height: 100%; overflow: visible; }
    .display-math { margin: 1em 0; padding: 2px 0; overflow-x: auto; text-align: center; }
    .display-math .math { max-width: none; }
  `;
}
