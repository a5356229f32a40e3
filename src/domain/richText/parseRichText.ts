import { Lexer, Marked, type Token, type Tokens } from 'marked';
import { markdownSyntax } from './markdownSyntax';

interface Emphasis {
  isBold: boolean;
  isItalic: boolean;
}

export type Span =
  | ({ kind: 'text'; text: string } & Emphasis)
  | { kind: 'math'; tex: string }
  | { kind: 'blank' };

export interface ListItem {
  marker: string;
  blocks: Block[];
}

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'displayMath'; tex: string }
  | { kind: 'list'; items: ListItem[] }
  | { kind: 'table'; rows: Span[][][] };

const NO_BREAK_SPACE = '\u00a0';
const PLAIN: Emphasis = { isBold: false, isItalic: false };
const BOLD: Emphasis = { isBold: true, isItalic: false };

const markdown = new Marked(markdownSyntax);

function convertToSpans(
  tokens: Token[] = [],
  emphasis: Emphasis = PLAIN,
): Span[] {
  return tokens.flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return convertToSpans(token.tokens, { ...emphasis, isBold: true });
      case 'em':
        return convertToSpans(token.tokens, { ...emphasis, isItalic: true });
      case 'inlineMath':
        return [{ kind: 'math', tex: token.text }];
      case 'blank':
        return token.text
          ? [
              {
                kind: 'text',
                text: `${token.text}${NO_BREAK_SPACE}`,
                ...emphasis,
              },
              { kind: 'blank' },
            ]
          : [{ kind: 'blank' }];
      case 'escape':
        return [{ kind: 'text', text: token.text, ...emphasis }];
      default:
        return [
          {
            kind: 'text',
            text: token.raw.replace(/ *\n */g, ' '),
            ...emphasis,
          },
        ];
    }
  });
}

function convertList({ items, ordered, start }: Tokens.List): Block {
  return {
    kind: 'list',
    items: items.map((item, index) => ({
      marker: ordered ? `${Number(start) + index}.` : '•',
      blocks: convertToBlocks(item.tokens),
    })),
  };
}

function convertTable({ header, rows }: Tokens.Table): Block {
  return {
    kind: 'table',
    rows: [
      header.map(cell => convertToSpans(cell.tokens, BOLD)),
      ...rows.map(row => row.map(cell => convertToSpans(cell.tokens))),
    ],
  };
}

function convertToBlocks(tokens: Token[]): Block[] {
  return tokens.flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'displayMath':
        return [{ kind: 'displayMath', tex: token.text }];
      case 'list':
        return [convertList(token as Tokens.List)];
      case 'table':
        return [convertTable(token as Tokens.Table)];
      case 'paragraph':
      case 'text':
        return [{ kind: 'paragraph', spans: convertToSpans(token.tokens) }];
      default:
        // Headings and block quotes belong to tips. In a question they show as typed.
        return [{ kind: 'paragraph', spans: parseInlineText(token.raw) }];
    }
  });
}

export function parseRichText(source: string): Block[] {
  return convertToBlocks(markdown.lexer(source));
}

/** Parses one line with no block syntax, so `> 5` and `- 3` stay as typed. */
export function parseInlineText(source: string): Span[] {
  return convertToSpans(Lexer.lexInline(source.trim(), markdown.defaults));
}
