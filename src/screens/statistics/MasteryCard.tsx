import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SubjectBars } from '../../components/SubjectBars';
import { computePercentCorrect } from '../../domain/accuracy';
import type { Subject } from '../../domain/contentTypes';
import type { ProgressStats } from '../../domain/progressTypes';
import { useContentStore } from '../../hooks/useStores';

export function MasteryCard({ stats }: { stats: ProgressStats }): ReactElement {
  const { t } = useTranslation();
  const subjects = useContentStore(state => state.catalog.activeSubjects);

  /** An untried subject sorts below 0%. */
  function getSortPercent(subject: Subject): number {
    const stat = stats.subjectStats.get(subject.id);
    return stat ? computePercentCorrect(stat) : -1;
  }

  return (
    <Card>
      <CardHeader
        title={t('statistics.bySubject')}
        caption={t('statistics.percentCorrect')}
      />
      <SubjectBars
        subjects={[...subjects].sort(
          (left, right) => getSortPercent(right) - getSortPercent(left),
        )}
        stats={stats}
        formatDetail={stat =>
          t('statistics.mastery', { score: Math.round(stat.mastery * 100) })
        }
      />
      <AppText variant="caption" color="textMuted">
        {t('statistics.masteryNote')}
      </AppText>
    </Card>
  );
}
