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

export const BLANK_TEXT = '_______';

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

function listBlockLines(block: Block): string[] {
  switch (block.kind) {
    case 'paragraph':
      return [getWrittenText(block.spans)];
    case 'displayMath':
      return [convertTexToText(block.tex, writtenNotation)];
    case 'list':
      return block.items.flatMap(item => item.blocks.flatMap(listBlockLines));
    case 'table':
      return [];
  }
}

/** The question as one line of text for a list row, with no markup or TeX. */
export function getQuestionPreview({ stem, comparison }: Question): string {
  const lines = parseRichText(stem).flatMap(listBlockLines);
  if (comparison) {
    lines.push(
      getWrittenText(
        parseInlineText(`${comparison.quantityA} vs. ${comparison.quantityB}`),
      ),
    );
  }
  return lines.join(' ');
}
