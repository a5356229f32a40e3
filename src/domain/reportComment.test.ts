import { MAX_REPORT_COMMENT_LENGTH } from './limits';
import { normalizeReportComment } from './reportComment';

it('keeps ordinary text, apart from surrounding whitespace', () => {
  expect(normalizeReportComment(' a<b 😀\n“x” ')).toBe('a<b 😀\n“x”');
});

it('removes NUL and unpaired surrogates', () => {
  expect(normalizeReportComment('a\0b\ud83d')).toBe('ab');
});

it('truncates at a code point boundary', () => {
  expect(normalizeReportComment('😀'.repeat(2000))).toBe(
    '😀'.repeat(MAX_REPORT_COMMENT_LENGTH),
  );
});
