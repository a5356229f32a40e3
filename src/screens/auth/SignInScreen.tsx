import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useAuthStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { AuthForm } from './AuthForm';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { showAuthError } from './showAuthError';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useAuthStore(state => state.signIn);
  const expiredEmail = useAuthStore(state => state.expiredEmail);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submitForm = handleSubmit(credentials =>
    signIn(credentials).catch(showAuthError),
  );

  return (
    <AuthForm
      title={t('auth.signInTitle')}
      description={t('auth.signInDescription')}
    >
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t('auth.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', { email: getValues('email') })
        }
        style={styles.forgotPassword}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -14 },
});
