import {
  applyOperator,
  applyPendingOperators,
  closeParenthesis,
  evaluateExpression,
  type Expression,
  MAX_DIGIT_COUNT,
  type Operator,
  PRECEDENCE,
} from './expression';

type EntryKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
type CommandKey = '=' | '(' | ')' | '√' | '±' | 'C' | 'CE' | 'MR' | 'MC' | 'M+';
export type CalculatorKey = EntryKey | Operator | CommandKey;

/** An `operand` of NaN is the error state, which only C clears. */
export interface CalculatorState extends Expression {
  /** The characters of the operand while it is being typed. */
  entry: string | null;
  /** Set right after an operator, so that another operator can replace it. */
  expressionBeforeOperator: Expression | null;
  memory: number;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  pendingTerms: [],
  operand: 0,
  entry: null,
  expressionBeforeOperator: null,
  memory: 0,
};

function setOperand(state: CalculatorState, operand: number): CalculatorState {
  return { ...state, operand, entry: null, expressionBeforeOperator: null };
}

function setEntry(state: CalculatorState, entry: string): CalculatorState {
  return { ...setOperand(state, Number(entry)), entry };
}

function appendToEntry(state: CalculatorState, key: EntryKey): CalculatorState {
  const entry = state.entry ?? '0';
  const digitCount = entry.replace(/\D/g, '').length;
  if (digitCount === MAX_DIGIT_COUNT || (key === '.' && entry.includes('.'))) {
    return state;
  }
  return setEntry(state, `${entry}${key}`.replace(/^(-?)0(?=\d)/, '$1'));
}

function negateOperand(state: CalculatorState): CalculatorState {
  if (state.expressionBeforeOperator) {
    return setEntry(state, '-0');
  }
  if (state.entry === null) {
    return state.operand === 0
      ? setEntry(state, '-0')
      : setOperand(state, -state.operand);
  }
  return setEntry(
    state,
    state.entry.startsWith('-') ? state.entry.slice(1) : `-${state.entry}`,
  );
}

function enterOperator(
  state: CalculatorState,
  operator: Operator,
): CalculatorState {
  const expression = state.expressionBeforeOperator ?? {
    pendingTerms: state.pendingTerms,
    operand: state.operand,
  };
  const { pendingTerms, operand } = applyPendingOperators(
    expression,
    PRECEDENCE[operator],
  );
  return {
    ...setOperand(state, operand),
    pendingTerms: [...pendingTerms, { leftOperand: operand, operator }],
    expressionBeforeOperator: expression,
  };
}

function enterClosingParenthesis(state: CalculatorState): CalculatorState {
  if (!state.pendingTerms.includes('(')) {
    return state;
  }
  const { pendingTerms, operand } = closeParenthesis(state);
  return { ...setOperand(state, operand), pendingTerms };
}

function addToMemory(state: CalculatorState): CalculatorState {
  const memory = applyOperator(state.memory, '+', state.operand);
  return Number.isNaN(memory)
    ? setOperand(state, NaN)
    : { ...state, memory, entry: null };
}

export function pressCalculatorKey(
  state: CalculatorState,
  key: CalculatorKey,
): CalculatorState {
  if (key === 'C') {
    return { ...INITIAL_CALCULATOR_STATE, memory: state.memory };
  }
  if (Number.isNaN(state.operand)) {
    return state;
  }
  switch (key) {
    case '+':
    case '−':
    case '×':
    case '÷':
      return enterOperator(state, key);
    case '=':
      return {
        ...setOperand(state, evaluateExpression(state)),
        pendingTerms: [],
      };
    case '(':
      return {
        ...setOperand(state, 0),
        pendingTerms: [...state.pendingTerms, '('],
      };
    case ')':
      return enterClosingParenthesis(state);
    case '√':
      return setOperand(state, Math.sqrt(state.operand));
    case '±':
      return negateOperand(state);
    case 'CE':
      return setOperand(state, 0);
    case 'MR':
      return setOperand(state, state.memory);
    case 'MC':
      return { ...state, memory: 0 };
    case 'M+':
      return addToMemory(state);
    default:
      return appendToEntry(state, key);
  }
}
