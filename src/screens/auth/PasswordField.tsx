import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../../components/FormField';
import { BorderlessIconButton } from '../../components/IconButton/BorderlessIconButton';
import { isValidNewPassword } from '../../domain/credentials';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits';

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      validate={password => password !== '' || t('auth.errors.missingPassword')}
      trailing={
        <BorderlessIconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const lengths = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('auth.passwordHint', lengths)}
      validate={password =>
        isValidNewPassword(password) || t('auth.errors.passwordLength', lengths)
      }
      {...props}
    />
  );
}
