import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

export function PastTestsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={ClipboardList}
        title={t('pastTests.title')}
        subtitle={t('pastTests.subtitle')}
        onPress={() => navigation.navigate('PastTests')}
      />
    </RowGroup>
  );
}
