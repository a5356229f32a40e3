import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { TextButton } from '../../components/TextButton';
import { isValidResetCode, normalizeResetCode } from '../../domain/credentials';
import { RESET_CODE_LENGTH } from '../../domain/limits';
import { useAuthStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './PasswordField';
import { showAuthError } from './showAuthError';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const requestPasswordReset = useAuthStore(
    state => state.requestPasswordReset,
  );
  const confirmPasswordReset = useAuthStore(
    state => state.confirmPasswordReset,
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { code: '', password: '' },
  });
  const [isResending, setIsResending] = useState(false);
  const submitForm = handleSubmit(({ code, password }) =>
    confirmPasswordReset({
      email,
      code: normalizeResetCode(code),
      password,
    }).catch(showAuthError),
  );

  async function resendCode(): Promise<void> {
    setIsResending(true);
    await requestPasswordReset(email).then(
      () => showToast('success', t('auth.codeResent')),
      showAuthError,
    );
    setIsResending(false);
  }

  return (
    <AuthForm
      title={t('auth.resetTitle')}
      description={t('auth.resetDescription', {
        email,
        length: RESET_CODE_LENGTH,
      })}
    >
      <FormField
        control={control}
        name="code"
        label={t('auth.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        validate={code =>
          isValidResetCode(code) ||
          t('auth.errors.codeFormat', { length: RESET_CODE_LENGTH })
        }
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.savePassword')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <TextButton
        label={t('auth.resendCode')}
        disabled={isResending}
        onPress={resendCode}
      />
    </AuthForm>
  );
}
