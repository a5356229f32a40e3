import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NewTestButton } from '../../components/NewTestButton';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { computePercentCorrect } from '../../domain/accuracy';
import type { TestSession } from '../../domain/progressTypes';
import { summarizeSession } from '../../domain/sessionSummary';
import { listPastSessions } from '../../domain/testSession';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useContentStore } from '../../hooks/useStores';
import {
  formatShortDate,
  formatTestKind,
  joinDetails,
} from '../../utils/formatting';

const PastTestRow = memo(function PastTestRowContent({
  session,
}: {
  session: TestSession;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useContentStore(state => state.catalog);
  const { overall, subjectScores } = summarizeSession(session, catalog);
  const onlySubject =
    subjectScores.length === 1 ? subjectScores[0]?.subject : undefined;
  const isCompleted = session.status === 'completed';

  return (
    <ListRow
      icon={isCompleted ? ClipboardCheck : CircleDashed}
      title={
        onlySubject?.name ??
        t('pastTests.subjectCount', { count: subjectScores.length })
      }
      subtitle={joinDetails([
        formatShortDate(session.startedAt),
        isCompleted ? formatTestKind(session) : t('pastTests.unfinished'),
      ])}
      trailing={
        <View>
          <AppText variant="heading" align="right">
            {t('common.percent', { percent: computePercentCorrect(overall) })}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right">
            {t('common.score', { ...overall })}
          </AppText>
        </View>
      }
      onPress={() =>
        navigation.navigate('Results', {
          sessionId: session.id,
          isPastTest: true,
        })
      }
    />
  );
});

export function PastTestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useFocusedProgress();
  return (
    <Screen>
      <TopBar title={t('pastTests.title')} />
      <RowList
        items={listPastSessions(sessions)}
        getKey={session => session.id}
        renderRow={session => <PastTestRow session={session} />}
        emptyState={
          <EmptyState
            illustration="answerSheet"
            title={t('pastTests.emptyTitle')}
            message={t('pastTests.emptyMessage')}
          >
            <NewTestButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
