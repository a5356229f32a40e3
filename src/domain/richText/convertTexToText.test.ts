import { convertTexToText } from './convertTexToText';
import { spokenNotation, writtenNotation } from './texNotations';

it.each([
  ['x^2 - 1', 'x² − 1'],
  ['2^{n+1}', '2ⁿ⁺¹'],
  ['2^{a+b}', '2^(a+b)'],
  ['a_{10}', 'a₁₀'],
  ['\\frac{3}{4}', '3/4'],
  ['\\frac{x + 1}{2y}', '(x + 1)/(2y)'],
  ['2\\frac{1}{2}', '2 1/2'],
  ['\\frac{1}{2}x', '(1/2)x'],
  ['\\sqrt{x + 1}', '√(x + 1)'],
  ['\\sqrt[3]{8}', '³√8'],
  ['30^\\circ', '30°'],
  ['1{,}200 \\le \\$5', '1,200 ≤ $5'],
  ['\\left(\\text{rate}\\right)', '(rate)'],
  ['\\frac{1}{2', '1/2'],
])('writes %s as %s', (tex, expectedText) => {
  expect(convertTexToText(tex, writtenNotation)).toBe(expectedText);
});

it.each([
  ['x^2 < 9', 'x squared is less than 9'],
  ['\\frac{3}{4}', 'the fraction 3 over 4,'],
  ['\\sqrt{2}', 'the square root of 2,'],
  ['45^\\circ', '45 degrees'],
])('speaks %s as "%s"', (tex, expectedText) => {
  expect(convertTexToText(tex, spokenNotation)).toBe(expectedText);
});
