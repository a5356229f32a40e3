import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ListRow } from '../../components/ListRow';

interface ShortcutsProps {
  favouriteCount: number;
  missedCount: number;
}

export function Shortcuts({
  favouriteCount,
  missedCount,
}: ShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Columns minColumnWidth={165}>
      <Card style={styles.card}>
        <ListRow
          icon={Flag}
          title={t('favourites.title')}
          subtitle={t('home.flaggedCount', { count: favouriteCount })}
          trailing={null}
          onPress={() => navigation.navigate('Favourites')}
        />
      </Card>
      <Card style={styles.card}>
        <ListRow
          icon={Target}
          title={t('modes.missedMost.name')}
          subtitle={t('common.questionCount', { count: missedCount })}
          trailing={null}
          onPress={() =>
            navigation.navigate('TestSetup', { mode: 'missedMost' })
          }
        />
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 0, paddingRight: 2 },
});
