import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from './limits';

/** A syntax check before a request. The server's validation is authoritative. */
export function isValidEmail(email: string): boolean {
  const address = email.trim();
  return (
    address.length <= MAX_EMAIL_LENGTH &&
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(address)
  );
}

export function isValidNewPassword(password: string): boolean {
  const characterCount = [...password].length;
  return (
    characterCount >= MIN_PASSWORD_LENGTH &&
    characterCount <= MAX_PASSWORD_LENGTH
  );
}

/** Removes the spaces and hyphens that come with a pasted code. */
export function normalizeResetCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export function isValidResetCode(code: string): boolean {
  const digits = normalizeResetCode(code);
  return digits.length === RESET_CODE_LENGTH && /^\d+$/.test(digits);
}
