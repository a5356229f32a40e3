export function isValidCount(count: number, max: number): boolean {
  return Number.isInteger(count) && count >= 1 && count <= max;
}

/** Returns the whole number from 1 to `max` that `text` holds, or null. */
export function parseCount(text: string, max: number): number | null {
  const digits = text.trim();
  const count = Number(digits);
  return /^\d+$/.test(digits) && isValidCount(count, max) ? count : null;
}
