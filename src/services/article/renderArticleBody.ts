import { Marked } from 'marked';
import { convertTexToText } from '../../domain/richText/convertTexToText';
import { markdownSyntax } from '../../domain/richText/markdownSyntax';
import { BLANK_TEXT } from '../../domain/richText/plainText';
import {
  spokenNotation,
  writtenNotation,
} from '../../domain/richText/texNotations';
import { typesetMath } from '../math/typesetMath';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderMath(tex: string, mode: 'inline' | 'display'): string {
  const math = typesetMath(tex, mode);
  if (!math) {
    return escapeHtml(convertTexToText(tex, writtenNotation));
  }
  const label = escapeHtml(convertTexToText(tex, spokenNotation));
  const style = `width:${math.widthEm}em;height:${math.heightEm}em;vertical-align:${-math.depthEm}em`;
  return `<span class="math" role="img" aria-label="${label}" style="${style}">${math.svg}</span>`;
}

const markdown = new Marked(markdownSyntax, {
  extensions: [
    { name: 'inlineMath', renderer: token => renderMath(token.text, 'inline') },
    {
      name: 'displayMath',
      renderer: token =>
        `<div class="display-math">${renderMath(token.text, 'display')}</div>`,
    },
    {
      name: 'blank',
      renderer: token =>
        `${token.text ? `${token.text}&nbsp;` : ''}<span class="blank">${BLANK_TEXT}</span>`,
    },
  ],
});

export function renderArticleBody(source: string): string {
  return markdown.parse(source, { async: false });
}
