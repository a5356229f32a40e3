import { type ArticleLayout, buildArticleStyles } from './buildArticleStyles';
import { escapeHtml, renderArticleBody } from './renderArticleBody';

interface Article {
  title: string;
  caption: string;
  /** Markdown source. */
  body: string;
}

/** Forbids scripts and every remote resource. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src 'self' file:";

export function buildArticleHtml(
  article: Article,
  layout: ArticleLayout,
): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <style>${buildArticleStyles(layout)}</style>
  </head>
  <body>
    <div class="caption">${escapeHtml(article.caption)}</div>
    <h1>${escapeHtml(article.title)}</h1>
    ${renderArticleBody(article.body)}
  </body>
</html>`;
}
