import { darkChartColors, darkColors } from '../../theme/colors';
import { buildArticleHtml } from './buildArticleHtml';

function buildHtml(article) {
  const theme = {
    scheme: 'dark',
    colors: darkColors,
    chartColors: darkChartColors,
  };
  return buildArticleHtml(
    { title: 'Title', caption: 'Caption', body: '', ...article },
    { theme, fontScale: 1, bottomInset: 0 },
  );
}

it.each(['title', 'caption', 'body'])('escapes a script in the %s', field => {
  expect(buildHtml({ [field]: '<script>alert(1)</script>' })).not.toContain(
    '<script',
  );
});

it.each(['\\(\\text{"><script>}\\)', '\\(\\unknown <script>\\)'])(
  'escapes a script in the TeX %s',
  body => {
    expect(buildHtml({ body })).not.toContain('<script');
  },
);

it.each([
  '![image](https://example.com/a.png)',
  '[link](https://example.com)',
  'https://example.com',
  '<img src="https://example.com/a.png">',
])('creates no link or image for %s', body => {
  expect(buildHtml({ body })).not.toMatch(/<(a|img)\b/);
});

it('typesets math with spoken text', () => {
  expect(buildHtml({ body: '\\(x^2\\)' })).toMatch(
    /aria-label="x squared"[^>]*><svg/,
  );
});

it('uses the background of the theme', () => {
  expect(buildHtml({})).toContain(`background: ${darkColors.background}`);
});
