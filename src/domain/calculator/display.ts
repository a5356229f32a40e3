import type { CalculatorState } from './calculator';
import { MAX_DIGIT_COUNT } from './expression';

function formatOperand(operand: number): string {
  const integerDigitCount = String(Math.trunc(Math.abs(operand))).length;
  const text = operand.toFixed(MAX_DIGIT_COUNT - integerDigitCount);
  if (Number(text) === 0) {
    return '0';
  }
  return text.includes('.') ? text.replace(/\.?0*$/, '') : text;
}

export function getDisplayText({ operand, entry }: CalculatorState): string {
  return Number.isNaN(operand) ? 'ERROR' : (entry ?? formatOperand(operand));
}

/** The part of the expression that is not evaluated yet, such as "2 + ( 3 ×". */
export function getPendingText({
  operand,
  pendingTerms,
}: CalculatorState): string {
  if (Number.isNaN(operand)) {
    return '';
  }
  return pendingTerms
    .map(term =>
      term === '('
        ? term
        : `${formatOperand(term.leftOperand)} ${term.operator}`,
    )
    .join(' ');
}
