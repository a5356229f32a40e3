const NESTED_SVG = /<svg ([^>]*)>(.*?)<\/svg>/g;

function readNumbers(attributes: string, name: string): number[] {
  const value = new RegExp(`\\b${name}="([^"]*)"`).exec(attributes)?.[1] ?? '';
  return value.split(' ').map(Number);
}

function convertToClippedGroup(
  _match: string,
  attributes: string,
  shapes: string,
): string {
  const [x = 0] = readNumbers(attributes, 'x');
  const [y = 0] = readNumbers(attributes, 'y');
  const viewBox = readNumbers(attributes, 'viewBox');
  const [left = 0, top = 0, width, height] = viewBox;
  const clipId = `clip${viewBox.join('_')}`;
  return (
    `<g transform="translate(${x - left},${y - top})">` +
    `<clipPath id="${clipId}"><rect x="${left}" y="${top}" width="${width}" height="${height}"></rect></clipPath>` +
    `<g clip-path="url(#${clipId})">${shapes}</g></g>`
  );
}

/**
 * Reduces MathJax's markup to what react-native-svg draws correctly. MathJax clips a stretched
 * bar or bracket with a nested `svg`, which on a phone would not inherit the text colour.
 */
export function simplifySvg(shapes: string): string {
  return shapes
    .replace(/ data-[\w-]+="[^"]*"/g, '')
    .replace(NESTED_SVG, convertToClippedGroup);
}
