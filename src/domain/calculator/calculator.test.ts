import { INITIAL_CALCULATOR_STATE, pressCalculatorKey } from './calculator';
import { getDisplayText, getPendingText } from './display';

function pressKeys(keys) {
  return keys
    .match(/CE|M[RC+]|\S/g)
    .reduce(pressCalculatorKey, INITIAL_CALCULATOR_STATE);
}

function expectDisplayText(_behaviour, keys, expectedText) {
  expect(getDisplayText(pressKeys(keys))).toBe(expectedText);
}

describe('entry', () => {
  it.each([
    ['drops leading zeros', '007', '7'],
    ['keeps trailing zeros while typing', '1.50', '1.50'],
    ['starts a decimal with zero', '.5', '0.5'],
    ['ignores a second decimal point', '1.2.3', '1.23'],
    ['ignores a ninth digit', '123456789', '12345678'],
    ['negates the number being typed', '12 ± 3', '-123'],
    ['accepts the sign before the digits', '4 × ± 3 =', '-12'],
    ['starts a new number after equals', '2 + 3 = 7', '7'],
    ['clears only the entry with CE', '8 + 5 CE 2 =', '10'],
    ['clears the expression with C', '8 + 5 C 2 =', '2'],
  ])('%s', expectDisplayText);
});

describe('arithmetic', () => {
  it.each([
    ['multiplies before adding', '1 + 2 × 4 =', '9'],
    ['subtracts from left to right', '10 − 3 − 2 =', '5'],
    ['divides from left to right', '24 ÷ 4 × 2 =', '12'],
    ['evaluates parentheses first', '( 1 + 2 ) × 4 =', '12'],
    ['evaluates nested parentheses', '2 × ( 3 + ( 8 − 4 ) ÷ 2 ) =', '10'],
    ['closes open parentheses on equals', '2 × ( 3 + 4 =', '14'],
    ['ignores an unmatched closing parenthesis', '2 + 3 ) × 4 =', '14'],
    ['replaces a repeated operator', '6 + × 2 =', '12'],
    ['restores precedence when an operator is replaced', '2 + 3 + × 4 =', '14'],
    ['continues from a result', '2 + 3 = × 4 =', '20'],
    ['takes the root of the operand alone', '7 + 9 √ =', '10'],
    ['negates a result', '2 + 3 = ±', '-5'],
    ['rounds to eight digits', '2 ÷ 3 =', '0.6666667'],
    ['shows no binary rounding error', '.1 + .2 − .3 =', '0'],
    ['shows a result that is too small as zero', '1 ± ÷ 99999999 =', '0'],
    ['keeps the zeros of an eight-digit integer', '5000000 × 2 =', '10000000'],
  ])('%s', expectDisplayText);
});

describe('errors', () => {
  it.each([
    ['refuses division by zero', '5 ÷ 0 =', 'ERROR'],
    ['refuses the root of a negative number', '4 ± √', 'ERROR'],
    ['refuses a result over eight digits', '99999999 + 1 =', 'ERROR'],
    ['refuses a memory total over eight digits', '99999999 M+ M+', 'ERROR'],
    ['ignores keys after an error', '5 ÷ 0 = 3 + 1 =', 'ERROR'],
    ['recovers with C', '5 ÷ 0 = C 3 + 1 =', '4'],
  ])('%s', expectDisplayText);
});

describe('memory', () => {
  it.each([
    ['accumulates with M+', '5 M+ 7 M+ MR', '12'],
    ['survives C', '5 M+ C 2 × MR =', '10'],
    ['empties with MC', '5 M+ MC MR', '0'],
  ])('%s', expectDisplayText);
});

it('shows the part of the expression that is not evaluated yet', () => {
  expect(getPendingText(pressKeys('2 + ( 3 × 4'))).toBe('2 + ( 3 ×');
});
