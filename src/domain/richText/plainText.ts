import type { Question } from '../contentTypes';
import { convertTexToText } from './convertTexToText';
import {
  type Block,
  parseInlineText,
  parseRichText,
  type Span,
} from './parseRichText';
import {
  spokenNotation,
  type TexNotation,
  writtenNotation,
} from './texNotations';

export const BLANK_TEXT = '_________';

const SPACE_SPAN: Span = {
  kind: 'text',
  text: ' ',
  isBold: false,
  isItalic: false,
};

function joinSpans(
  spans: Span[],
  notation: TexNotation,
  blankText: string,
): string {
  return spans
    .map(span => {
      switch (span.kind) {
        case 'text':
          return span.text;
        case 'math':
          return convertTexToText(span.tex, notation);
        case 'blank':
          return blankText;
      }
    })
    .join('');
}

export function getSpokenText(spans: Span[]): string {
  return joinSpans(spans, spokenNotation, 'blank');
}

export function getWrittenText(spans: Span[]): string {
  return joinSpans(spans, writtenNotation, BLANK_TEXT);
}

function listBlockLines(block: Block): Span[][] {
  switch (block.kind) {
    case 'paragraph':
      return [block.spans];
    case 'displayMath':
      return [[{ kind: 'math', tex: block.tex }]];
    case 'list':
      return block.items.flatMap(item => item.blocks.flatMap(listBlockLines));
    case 'table':
      return [];
  }
}

/** The stem and any quantities as one run of spans, for a list row. */
export function getQuestionPreview({ stem, comparison }: Question): Span[] {
  const lines = parseRichText(stem).flatMap(listBlockLines);
  if (comparison) {
    lines.push(
      parseInlineText(`${comparison.quantityA} vs. ${comparison.quantityB}`),
    );
  }
  return lines.flatMap((spans, index) =>
    index === 0 ? spans : [SPACE_SPAN, ...spans],
  );
}
