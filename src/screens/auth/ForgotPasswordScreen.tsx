import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAuthStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { AuthForm } from './AuthForm';
import { EmailField } from './EmailField';
import { showAuthError } from './showAuthError';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const requestPasswordReset = useAuthStore(
    state => state.requestPasswordReset,
  );
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestPasswordReset(email).then(
      () => navigation.navigate('ResetPassword', { email: email.trim() }),
      showAuthError,
    ),
  );

  return (
    <AuthForm
      title={t('auth.forgotTitle')}
      description={t('auth.forgotDescription')}
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.sendCode')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthForm>
  );
}
