import { i18n } from '../../i18n';
import { ApiError, ApiUnreachableError } from '../../services/api/apiErrors';
import { showToast } from '../../utils/toast';

function describeAuthError(error: unknown): string {
  if (error instanceof ApiUnreachableError) {
    return i18n.t('auth.errors.unreachable');
  }
  const code = error instanceof ApiError ? error.code : undefined;
  switch (code) {
    case 'invalidCredentials':
    case 'invalidRequest':
    case 'invalidResetCode':
    case 'emailTaken':
    case 'rateLimited':
      return i18n.t(`auth.errors.${code}`);
    default:
      return i18n.t('auth.errors.unexpected');
  }
}

export function showAuthError(error: unknown): void {
  showToast('error', describeAuthError(error));
}
