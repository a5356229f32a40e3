import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccuracyBar } from '../../components/AccuracyBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { RowGroup } from '../../components/RowGroup';
import { ScoreOverview } from '../../components/ScoreOverview';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SummaryCard } from '../../components/SummaryCard';
import { TipRow } from '../../components/TipRow';
import { TopBar } from '../../components/TopBar';
import { computePercentCorrect } from '../../domain/accuracy';
import type { TestCriteria } from '../../domain/questionPool';
import { summarizeSubject } from '../../domain/subjectStatistics';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useContentStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export function SubjectScreen({
  navigation,
  route,
}: ScreenProps<'Subject'>): ReactElement {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const { stats } = useFocusedProgress();
  const catalog = useContentStore(state => state.catalog);
  const stat = stats.subjectStats.get(subjectId);
  const { topics, difficultyBands } = summarizeSubject(
    subjectId,
    catalog,
    stats,
  );
  const questionCount = topics.reduce(
    (total, topic) => total + topic.questionCount,
    0,
  );

  function openTestSetup(filters?: Partial<TestCriteria>): void {
    navigation.navigate('TestSetup', { subjectIds: [subjectId], ...filters });
  }

  const summary = (
    <>
      <AppText variant="subtitle" color="onSummaryCard">
        {stat ? t('common.score', { ...stat }) : t('common.notStarted')}
      </AppText>
      <AppText variant="caption" color="onSummaryCardMuted">
        {t('subject.questionCount', { count: questionCount })}
      </AppText>
    </>
  );

  return (
    <Screen>
      <TopBar title={catalog.subjectsById.get(subjectId)?.name} />
      <ScreenScrollView>
        <SummaryCard>
          {stat ? (
            <ScoreOverview percent={computePercentCorrect(stat)}>
              {summary}
            </ScoreOverview>
          ) : (
            <View>{summary}</View>
          )}
          <Button
            variant="accent"
            icon={Play}
            label={t('subject.practise')}
            onPress={openTestSetup}
          />
        </SummaryCard>
        <Card>
          <CardHeader
            title={t('subject.byTopic')}
            caption={t('subject.tapToPractise')}
          />
          <View>
            {topics.map(({ topic, score }) => (
              <AccuracyBar
                key={topic}
                label={topic}
                score={score}
                onPress={() => openTestSetup({ topic })}
              />
            ))}
          </View>
        </Card>
        <Card>
          <CardHeader title={t('subject.byDifficulty')} />
          <View>
            {difficultyBands.map(({ band, score }) => (
              <AccuracyBar
                key={band}
                label={t(`difficulty.${band}`)}
                score={score}
                onPress={() => openTestSetup({ difficultyBand: band })}
              />
            ))}
          </View>
        </Card>
        <RowGroup>
          {catalog.activeTips
            .filter(tip => tip.subjectId === subjectId)
            .map(tip => (
              <TipRow key={tip.id} tip={tip} />
            ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
