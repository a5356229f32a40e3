import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

export function NewTestButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('setup.title')}
      onPress={() => navigation.navigate('TestSetup')}
    />
  );
}
