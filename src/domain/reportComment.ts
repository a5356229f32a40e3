import { MAX_REPORT_COMMENT_LENGTH } from './limits';

/** The API refuses NUL and unpaired surrogates. A text field that truncates an emoji leaves one. */
function isStorable(codePoint: string): boolean {
  return codePoint !== '\0' && !/^[\ud800-\udfff]$/.test(codePoint);
}

/** Returns `comment` in a form that the API accepts. */
export function normalizeReportComment(comment: string): string {
  return Array.from(comment.trim())
    .filter(isStorable)
    .slice(0, MAX_REPORT_COMMENT_LENGTH)
    .join('');
}
