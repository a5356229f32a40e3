import type { MarkedExtension, TokenizerExtension } from 'marked';

const ALPHANUMERIC = /[A-Za-z0-9]/;

/** Defines a token whose `text` is the first group of `pattern`. */
function defineToken(
  name: string,
  level: 'block' | 'inline',
  startPattern: RegExp,
  pattern: RegExp,
): TokenizerExtension {
  return {
    name,
    level,
    start: source => source.match(startPattern)?.index,
    tokenizer(source) {
      const match = pattern.exec(source);
      return match
        ? { type: name, raw: match[0], text: match[1]?.trim() }
        : undefined;
    },
  };
}

/** In marked, a tokenizer that returns undefined leaves its syntax as plain text. */
function skipSyntax(): undefined {
  return undefined;
}

/** The Markdown subset that questions and tips share. */
export const markdownSyntax: MarkedExtension = {
  extensions: [
    defineToken('displayMath', 'block', /\n\\\[/, /^\\\[([^]+?)\\\][ \t]*\n*/),
    defineToken('inlineMath', 'inline', /\\\(/, /^\\\(([^]+?)\\\)/),
    // A blank's `text` is its numeral, if it has one.
    defineToken('blank', 'inline', /(\(i+\)\s)?_{3,}/, /^(\(i+\)\s)?_{3,}/),
  ],
  tokenizer: {
    autolink: skipSyntax,
    br: skipSyntax,
    code: skipSyntax,
    codespan: skipSyntax,
    def: skipSyntax,
    del: skipSyntax,
    fences: skipSyntax,
    hr: skipSyntax,
    html: skipSyntax,
    lheading: skipSyntax,
    link: skipSyntax,
    reflink: skipSyntax,
    tag: skipSyntax,
    url: skipSyntax,
    emStrong(source, _maskedSource, previousCharacter = '') {
      const isMultiplication =
        ALPHANUMERIC.test(previousCharacter) &&
        ALPHANUMERIC.test(source.charAt(1));
      // false delegates to marked's own emphasis tokenizer.
      return isMultiplication ? undefined : false;
    },
  },
};
