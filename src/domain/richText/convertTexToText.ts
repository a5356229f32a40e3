import type { TexNotation } from './texNotations';

const TEX_TOKEN = /\\[a-zA-Z]+|\\.|[^]/g;
const SPACE_TOKEN = /^(\\[,;: \\]|\\q?quad|[~&])$/;
const LAYOUT_TOKEN =
  /^\\(left|right|[bB]ig[lr]?|text(bf|it)?|math(rm|bf|bin|it)|operatorname|displaystyle|!)$/;

/** Writes TeX as one line of text, for list rows and screen readers. */
export function convertTexToText(tex: string, notation: TexNotation): string {
  const tokens: string[] = tex.match(TEX_TOKEN) ?? [];

  function readUntil(closingToken?: string): string {
    let text = '';
    while (tokens.length > 0 && tokens[0] !== closingToken) {
      // A mixed number needs a space, or 2½ would be written as 21/2.
      const isMixedNumber = /\d$/.test(text) && tokens[0]?.endsWith('frac');
      text += isMixedNumber ? ` ${readElement()}` : readElement();
    }
    tokens.shift();
    return text;
  }

  function readArgument(): string {
    while (tokens[0] === ' ') {
      tokens.shift();
    }
    return readElement().trim();
  }

  function readOptionalArgument(): string {
    if (tokens[0] !== '[') {
      return '';
    }
    tokens.shift();
    return readUntil(']');
  }

  function readFraction(): string {
    const fraction = notation.formatFraction(readArgument(), readArgument());
    const isCoefficient = /^([a-z(]|\\pi|\\sqrt)$/i.test(tokens[0] ?? '');
    return isCoefficient ? `(${fraction})` : fraction;
  }

  function readElement(): string {
    const token = tokens.shift() ?? '';
    switch (token) {
      case '{':
        return readUntil('}');
      case '^':
        return notation.formatSuperscript(readArgument());
      case '_':
        return notation.formatSubscript(readArgument());
      case '\\frac':
      case '\\dfrac':
      case '\\tfrac':
        return readFraction();
      case '\\binom':
        return `C(${readArgument()}, ${readArgument()})`;
      case '\\overline':
        return readArgument().replace(/./g, '$&\u0305');
      case '\\sqrt': {
        const degree = readOptionalArgument();
        return notation.formatRoot(readArgument(), degree);
      }
      case '\\begin':
      case '\\end':
        readArgument();
        return ' ';
      default:
        return convertSymbol(token, notation);
    }
  }

  return readUntil().replace(/\s+/g, ' ').trim();
}

function convertSymbol(token: string, notation: TexNotation): string {
  if (SPACE_TOKEN.test(token)) {
    return ' ';
  }
  if (LAYOUT_TOKEN.test(token)) {
    return '';
  }
  return notation.symbols[token] ?? token.replace('\\', '');
}
