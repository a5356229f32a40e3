import { ApiUnreachableError } from '../api/apiErrors';
import { TokenRevokedError } from '../api/AuthorizedClient';
import { DisposedError } from '../DisposedError';
import type { Logger } from '../serviceDependencies';

/** Being offline, an expired sign-in and a sign-out are normal states, which the stores report. */
const EXPECTED_ERROR_CLASSES = [
  ApiUnreachableError,
  TokenRevokedError,
  DisposedError,
];

/** Handles the rejection of a promise that no caller awaits. */
export function logUnexpectedFailure(
  promise: Promise<unknown>,
  taskName: string,
  logger: Logger,
): void {
  promise.catch((error: unknown) => {
    if (
      !EXPECTED_ERROR_CLASSES.some(errorClass => error instanceof errorClass)
    ) {
      logger.warn(`${taskName} failed`, { error });
    }
  });
}
