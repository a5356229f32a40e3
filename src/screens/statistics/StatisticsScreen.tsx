import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeferredMount } from '../../components/DeferredMount';
import { EmptyState } from '../../components/EmptyState';
import { NewTestButton } from '../../components/NewTestButton';
import { PaceCard } from '../../components/PaceCard';
import { PastTestsLink } from '../../components/PastTestsLink';
import { ProgressGate } from '../../components/ProgressGate';
import { QuestionRow } from '../../components/QuestionRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { computePace } from '../../domain/pace';
import type { ProgressStats } from '../../domain/progressTypes';
import { listMostMissedQuestions } from '../../domain/questionStatistics';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useContentStore } from '../../hooks/useStores';
import { formatMissedCount } from '../../utils/formatting';
import { AccuracyCard } from './AccuracyCard';
import { MasteryCard } from './MasteryCard';
import { RankCard } from './RankCard';
import { SubjectHighlights } from './SubjectHighlights';

const MOST_MISSED_COUNT = 20;

function MostMissedList({ stats }: { stats: ProgressStats }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useContentStore(state => state.catalog);
  const questions = useMemo(
    () => listMostMissedQuestions(catalog, stats, MOST_MISSED_COUNT),
    [catalog, stats],
  );

  if (questions.length === 0) {
    return (
      <Card>
        <AppText color="textMuted" align="center">
          {t('statistics.noneMissed')}
        </AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {questions.map(question => (
        <QuestionRow
          key={question.id}
          question={question}
          details={[
            catalog.subjectsById.get(question.subjectId)?.name,
            formatMissedCount(stats.questionStats.get(question.id)),
          ]}
          onPress={() =>
            navigation.navigate('Review', { questionId: question.id })
          }
        />
      ))}
    </RowGroup>
  );
}

function StatisticsContent(): ReactElement {
  const { t } = useTranslation();
  const { stats } = useFocusedProgress();
  const catalog = useContentStore(state => state.catalog);

  if (stats.overall.answered === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      >
        <NewTestButton />
      </EmptyState>
    );
  }
  return (
    <>
      <RankCard answeredCount={stats.overall.answered} />
      <AccuracyCard stats={stats} />
      <SubjectHighlights stats={stats} />
      <MasteryCard stats={stats} />
      <DeferredMount>
        <PaceCard paces={computePace(stats, catalog)} />
        <PastTestsLink />
        <SectionTitle>{t('statistics.mostMissed')}</SectionTitle>
        <MostMissedList stats={stats} />
      </DeferredMount>
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('statistics.title')} />
      <ScreenScrollView>
        <ProgressGate>
          <StatisticsContent />
        </ProgressGate>
      </ScreenScrollView>
    </Screen>
  );
}
