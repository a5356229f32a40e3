import type { Span } from './parseRichText';

/** Groups spans into units that must not break across lines, such as math and the comma after it. */
export function splitIntoWords(spans: Span[]): Span[][] {
  let currentWord: Span[] = [];
  const words = [currentWord];

  for (const span of spans) {
    if (span.kind !== 'text') {
      currentWord.push(span);
      continue;
    }
    for (const [index, text] of span.text.split(' ').entries()) {
      if (index > 0) {
        currentWord = [];
        words.push(currentWord);
      }
      if (text) {
        currentWord.push({ ...span, text });
      }
    }
  }
  return words.filter(word => word.length > 0);
}
