export type Operator = '+' | '−' | '×' | '÷';

/** An operation that awaits its right operand, or an open parenthesis. */
export type PendingTerm = { leftOperand: number; operator: Operator } | '(';

export interface Expression {
  pendingTerms: readonly PendingTerm[];
  operand: number;
}

export const MAX_DIGIT_COUNT = 8;
const OVERFLOW_THRESHOLD = 10 ** MAX_DIGIT_COUNT - 0.5;

export const PRECEDENCE: Record<Operator, number> = {
  '+': 1,
  '−': 1,
  '×': 2,
  '÷': 2,
};

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

/** Returns NaN on overflow and on division by zero. */
export function applyOperator(
  left: number,
  operator: Operator,
  right: number,
): number {
  // Rounding to 15 digits removes binary error, so 0.1 + 0.2 − 0.3 is exactly 0.
  const result = Number(OPERATIONS[operator](left, right).toPrecision(15));
  return Math.abs(result) < OVERFLOW_THRESHOLD ? result : NaN;
}

/** Applies pending operators of at least `minPrecedence`, back to the nearest open parenthesis. */
export function applyPendingOperators(
  expression: Expression,
  minPrecedence = 0,
): Expression {
  const { pendingTerms, operand } = expression;
  const lastTerm = pendingTerms.at(-1);
  if (
    !lastTerm ||
    lastTerm === '(' ||
    PRECEDENCE[lastTerm.operator] < minPrecedence
  ) {
    return { pendingTerms, operand };
  }
  return applyPendingOperators(
    {
      pendingTerms: pendingTerms.slice(0, -1),
      operand: applyOperator(lastTerm.leftOperand, lastTerm.operator, operand),
    },
    minPrecedence,
  );
}

export function closeParenthesis(expression: Expression): Expression {
  const { pendingTerms, operand } = applyPendingOperators(expression);
  return { pendingTerms: pendingTerms.slice(0, -1), operand };
}

/** Evaluates the whole expression, closing any parenthesis left open. */
export function evaluateExpression(expression: Expression): number {
  return expression.pendingTerms.length === 0
    ? expression.operand
    : evaluateExpression(closeParenthesis(expression));
}
