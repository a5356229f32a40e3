import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Goal from 'lucide-react-native/icons/goal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { toLocalDate } from '../../domain/localDate';
import type { ProgressStats } from '../../domain/progressTypes';
import { computeStreak, countDaysUntil } from '../../domain/studyPlan';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePreferencesStore } from '../../hooks/useStores';
import type { ColorName } from '../../theme/colors';

interface PlanMetricProps {
  icon: LucideIcon;
  value: string;
  caption: string;
  color?: ColorName;
}

function PlanMetric({
  icon,
  value,
  caption,
  color,
}: PlanMetricProps): ReactElement {
  return (
    <View style={styles.metric}>
      <View style={styles.value}>
        <Icon icon={icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

function GoalMetric({
  answeredCount,
  dailyGoal,
}: {
  answeredCount: number;
  dailyGoal: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const value =
    dailyGoal === null
      ? String(answeredCount)
      : t('common.fraction', { current: answeredCount, total: dailyGoal });
  return dailyGoal !== null && answeredCount >= dailyGoal ? (
    <PlanMetric
      icon={CircleCheck}
      color="success"
      value={value}
      caption={t('plan.goalMet')}
    />
  ) : (
    <PlanMetric icon={Goal} value={value} caption={t('plan.today')} />
  );
}

function ExamMetric({ dayCount }: { dayCount: number | null }): ReactElement {
  const { t } = useTranslation();
  if (dayCount === null || dayCount < 0) {
    return (
      <PlanMetric
        icon={CalendarDays}
        value={t('plan.add')}
        caption={t('plan.examDateCaption')}
      />
    );
  }
  return dayCount === 0 ? (
    <PlanMetric
      icon={CalendarDays}
      value={t('time.today')}
      caption={t('plan.examDay')}
    />
  ) : (
    <PlanMetric
      icon={CalendarDays}
      value={t('plan.days', { count: dayCount })}
      caption={t('plan.untilExam')}
    />
  );
}

export function StudyPlanRow({
  stats,
}: {
  stats: ProgressStats;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = toLocalDate(useCurrentTime());
  const { examDate, dailyGoal } = usePreferencesStore(
    state => state.preferences,
  );

  return (
    <Card
      accessibilityHint={t('plan.title')}
      onPress={() => navigation.navigate('StudyPlan')}
      style={styles.card}
    >
      <Columns minColumnWidth={80}>
        <PlanMetric
          icon={Flame}
          value={t('plan.days', { count: computeStreak(stats, today) })}
          caption={t('plan.streak')}
        />
        <GoalMetric
          answeredCount={stats.dailyScores.get(today)?.answered ?? 0}
          dailyGoal={dailyGoal}
        />
        <ExamMetric
          dayCount={examDate === null ? null : countDaysUntil(examDate, today)}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 10 },
  metric: { alignItems: 'center', gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
