/** How the parts of a TeX expression are written as plain text. */
export interface TexNotation {
  /** Replacements by TeX token. A command that is absent is written as its name. */
  symbols: Record<string, string>;
  formatFraction: (numerator: string, denominator: string) => string;
  formatRoot: (radicand: string, degree: string) => string;
  formatSuperscript: (exponent: string) => string;
  formatSubscript: (subscript: string) => string;
}

const SYMBOLS: [token: string, written: string, spoken: string][] = [
  ['-', '−', 'minus'],
  ['+', '+', 'plus'],
  ['=', '=', 'equals'],
  ['<', '<', 'is less than'],
  ['>', '>', 'is greater than'],
  ['!', '!', 'factorial'],
  ['|', '|', 'absolute value bar'],
  ['(', '(', 'open parenthesis'],
  [')', ')', 'close parenthesis'],
  ['\\lt', '<', 'is less than'],
  ['\\gt', '>', 'is greater than'],
  ['\\le', '≤', 'is at most'],
  ['\\leq', '≤', 'is at most'],
  ['\\ge', '≥', 'is at least'],
  ['\\geq', '≥', 'is at least'],
  ['\\ne', '≠', 'is not equal to'],
  ['\\neq', '≠', 'is not equal to'],
  ['\\approx', '≈', 'is about'],
  ['\\times', '×', 'times'],
  ['\\cdot', '·', 'times'],
  ['\\div', '÷', 'divided by'],
  ['\\pm', '±', 'plus or minus'],
  ['\\pi', 'π', 'pi'],
  ['\\ell', 'ℓ', 'l'],
  ['\\sigma', 'σ', 'sigma'],
  ['\\mu', 'μ', 'mu'],
  ['\\circ', '°', 'degrees'],
  ['\\angle', '∠', 'angle'],
  ['\\triangle', '△', 'triangle'],
  ['\\parallel', '∥', 'is parallel to'],
  ['\\perp', '⊥', 'is perpendicular to'],
  ['\\cup', '∪', 'union'],
  ['\\cap', '∩', 'intersection'],
  ['\\to', '→', 'to'],
  ['\\lfloor', '⌊', 'floor of'],
  ['\\rfloor', '⌋', 'end floor'],
  ['\\langle', '⟨', 'open angle bracket'],
  ['\\rangle', '⟩', 'close angle bracket'],
  ['\\ast', '∗', 'asterisk'],
  ['\\star', '⋆', 'star'],
  ['\\diamond', '◇', 'diamond'],
  ['\\oplus', '⊕', 'circled plus'],
  ['\\otimes', '⊗', 'circled times'],
  ['\\odot', '⊙', 'circled dot'],
  ['\\dots', '…', 'and so on'],
  ['\\ldots', '…', 'and so on'],
  ['\\cdots', '…', 'and so on'],
];

const SCRIPT_CHARACTERS = '0123456789+−nkx';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿᵏˣ';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋ₙₖₓ';

const SPOKEN_EXPONENTS: Record<string, string> = {
  '2': 'squared',
  '3': 'cubed',
  degrees: 'degrees',
};

function parenthesizeCompound(text: string): string {
  const isAtom = /^(√?[\d.,]+|[a-zπ])[⁰¹²³⁴-⁹!]*$/i.test(text);
  return isAtom ? text : `(${text})`;
}

/** Returns undefined when `alphabet` lacks one of the characters of `text`. */
function convertToScript(text: string, alphabet: string): string | undefined {
  const characters = [...text.replaceAll(' ', '')].map(
    character => alphabet[SCRIPT_CHARACTERS.indexOf(character)],
  );
  return characters.includes(undefined) ? undefined : characters.join('');
}

export const writtenNotation: TexNotation = {
  symbols: Object.fromEntries(
    SYMBOLS.map(([token, written]) => [token, written]),
  ),
  formatFraction: (numerator, denominator) =>
    `${parenthesizeCompound(numerator)}/${parenthesizeCompound(denominator)}`,
  formatRoot: (radicand, degree) =>
    `${convertToScript(degree, SUPERSCRIPTS) ?? degree}√${parenthesizeCompound(radicand)}`,
  formatSuperscript: exponent =>
    exponent === '°'
      ? exponent
      : (convertToScript(exponent, SUPERSCRIPTS) ??
        `^${parenthesizeCompound(exponent)}`),
  formatSubscript: subscript =>
    convertToScript(subscript, SUBSCRIPTS) ?? `(${subscript})`,
};

export const spokenNotation: TexNotation = {
  symbols: Object.fromEntries(
    SYMBOLS.map(([token, , spoken]) => [token, ` ${spoken} `]),
  ),
  formatFraction: (numerator, denominator) =>
    ` the fraction ${numerator} over ${denominator}, `,
  formatRoot: (radicand, degree) =>
    ` ${degree ? `root ${degree}` : 'the square root'} of ${radicand}, `,
  formatSuperscript: exponent =>
    ` ${SPOKEN_EXPONENTS[exponent] ?? `to the power ${exponent},`} `,
  formatSubscript: subscript => ` sub ${subscript} `,
};
