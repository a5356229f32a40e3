import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TopBarRow } from '../TopBar';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
}

export function TabHeader({ title, leading }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TopBarRow>
      {leading}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TopBarRow>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
