import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SubjectBars } from '../../components/SubjectBars';
import type { ProgressStats } from '../../domain/progressTypes';
import { useContentStore } from '../../hooks/useStores';
import { useContentUpdateLabel } from './useContentUpdateLabel';

function SubjectsHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHeader
      title={t('common.subjects')}
      caption={useContentUpdateLabel()}
    />
  );
}

export function SubjectsCard({
  stats,
}: {
  stats: ProgressStats;
}): ReactElement {
  const { t } = useTranslation();
  const subjects = useContentStore(state => state.catalog.activeSubjects);
  return (
    <Card>
      <SubjectsHeader />
      <SubjectBars
        subjects={subjects}
        stats={stats}
        formatDetail={stat => t('home.answeredCount', { count: stat.answered })}
      />
    </Card>
  );
}
