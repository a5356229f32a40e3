import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../../components/FormField';
import { isValidEmail } from '../../domain/credentials';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      icon={Mail}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      validate={email => isValidEmail(email) || t('auth.errors.invalidEmail')}
      {...props}
    />
  );
}
