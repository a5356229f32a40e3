import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { NewTestButton } from '../../components/NewTestButton';
import { PastTestsLink } from '../../components/PastTestsLink';
import { ProgressGate } from '../../components/ProgressGate';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import {
  countSeenQuestions,
  listMissedQuestions,
} from '../../domain/questionStatistics';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import {
  useContentStore,
  useFavouritesStore,
  useSyncStore,
} from '../../hooks/useStores';
import { GettingStartedCard } from './GettingStartedCard';
import { OverviewCard } from './OverviewCard';
import { ResumeTestRow } from './ResumeTestRow';
import { Shortcuts } from './Shortcuts';
import { StudyPlanRow } from './StudyPlanRow';
import { SubjectsCard } from './SubjectsCard';

function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const { stats } = useFocusedProgress();
  const catalog = useContentStore(state => state.catalog);
  const favouriteCount = useFavouritesStore(state => state.favouriteIds.size);
  const seenCount = useMemo(
    () => countSeenQuestions(catalog, stats),
    [catalog, stats],
  );
  const missedCount = useMemo(
    () => listMissedQuestions(catalog, stats).length,
    [catalog, stats],
  );
  const questionCount = catalog.activeQuestions.length;
  const hasAnswers = stats.overall.answered > 0;

  return (
    <>
      {hasAnswers ? (
        <OverviewCard
          overall={stats.overall}
          seenCount={seenCount}
          questionCount={questionCount}
        />
      ) : (
        <EmptyState
          illustration="answerSheet"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage', { total: questionCount })}
        >
          <NewTestButton />
        </EmptyState>
      )}
      <ResumeTestRow />
      <StudyPlanRow stats={stats} />
      <Shortcuts favouriteCount={favouriteCount} missedCount={missedCount} />
      {hasAnswers ? <SubjectsCard stats={stats} /> : <GettingStartedCard />}
      {hasAnswers && <PastTestsLink />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isRestored = useSyncStore(state => state.isRestored);
  return (
    <Screen>
      <TabHeader title={t('common.appName')} leading={<Logo size={34} />} />
      <ScreenScrollView>
        <ProgressGate>
          <Dashboard />
        </ProgressGate>
        {!isRestored && <ResumeTestRow />}
      </ScreenScrollView>
    </Screen>
  );
}
