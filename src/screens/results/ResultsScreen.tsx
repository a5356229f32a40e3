import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BackButton, TopBar } from '../../components/TopBar';
import {
  groupItemsByFilter,
  RESULT_FILTERS,
  type ResultFilter,
} from '../../domain/resultFilters';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useFavouritesStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ResultRow } from './ResultRow';
import { ResultsSummary } from './ResultsSummary';
import { RetakeBar } from './RetakeBar';

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, isPastTest } = route.params;
  const session = useOpenSession(sessionId);
  const favouriteIds = useFavouritesStore(state => state.favouriteIds);
  const [filter, setFilter] = useState<ResultFilter>('all');

  if (!session) {
    return <Screen />;
  }

  const itemsByFilter = groupItemsByFilter(session, favouriteIds);
  const filterOptions = RESULT_FILTERS.map(value => ({
    value,
    label: t('common.labelWithCount', {
      label: t(`results.filters.${value}.name`),
      count: itemsByFilter[value].length,
    }),
  }));

  return (
    <Screen>
      <TopBar
        title={t('results.title')}
        leading={isPastTest ? <BackButton /> : null}
        trailing={
          <Chip
            label={t('results.done')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        }
      />
      <RowList
        items={itemsByFilter[filter]}
        getKey={item => item.questionId}
        renderRow={item => <ResultRow sessionId={sessionId} item={item} />}
        header={
          <>
            <ResultsSummary session={session} />
            <SegmentedControl
              label={t('results.filterLabel')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        emptyState={
          <Card>
            <AppText color="textMuted" align="center">
              {t(`results.filters.${filter}.empty`)}
            </AppText>
          </Card>
        }
      />
      <RetakeBar
        session={session}
        hasMissed={itemsByFilter.incorrect.length > 0}
      />
    </Screen>
  );
}
