import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import {
  findResumableSession,
  getCurrentIndex,
} from '../../domain/testSession';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { formatTestKind, joinDetails } from '../../utils/formatting';

export function ResumeTestRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = findResumableSession(useFocusedProgress().sessions);
  if (!session) {
    return null;
  }

  const progress = t('question.progress', {
    current: getCurrentIndex(session) + 1,
    total: session.items.length,
  });
  return (
    <RowGroup>
      <ListRow
        icon={Play}
        title={t('home.resume')}
        subtitle={joinDetails([progress, formatTestKind(session)])}
        onPress={() =>
          navigation.navigate('Question', { sessionId: session.id })
        }
      />
    </RowGroup>
  );
}
