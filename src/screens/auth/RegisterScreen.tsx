import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAuthStore } from '../../hooks/useStores';
import { AuthForm } from './AuthForm';
import { EmailField } from './EmailField';
import { NewPasswordField } from './PasswordField';
import { showAuthError } from './showAuthError';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const register = useAuthStore(state => state.register);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials =>
    register(credentials).catch(showAuthError),
  );

  return (
    <AuthForm
      title={t('auth.registerTitle')}
      description={t('auth.registerDescription')}
    >
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.createAccount')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.privacyNote')}
      </AppText>
    </AuthForm>
  );
}
