import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { NewTestButton } from '../../components/NewTestButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import {
  listFavouriteQuestions,
  splitBySubject,
} from '../../domain/favouriteQuestions';
import { useDependencies } from '../../hooks/useDependencies';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useSave } from '../../hooks/useSave';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { useContentStore, useFavouritesStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { FavouriteCard } from './FavouriteCard';

export function FavouritesScreen({
  navigation,
}: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useDependencies();
  const saveChange = useSave();
  const { stats } = useFocusedProgress();
  const catalog = useContentStore(state => state.catalog);
  const favouriteIds = useFavouritesStore(state => state.favouriteIds);
  const setFavourite = useFavouritesStore(state => state.setFavourite);
  const [subjectId, setSubjectId] = useState<string>();

  const questions = listFavouriteQuestions(favouriteIds, catalog);
  const groups = splitBySubject(questions, catalog);
  // Undefined also when the subject's last favourite was unflagged, which shows all again.
  const selectedGroup = groups.find(group => group.subject.id === subjectId);
  const filterOptions = [{ subject: undefined, questions }, ...groups].map(
    group => ({
      value: group.subject?.id,
      label: t('common.labelWithCount', {
        label: group.subject?.name ?? t('common.all'),
        count: group.questions.length,
      }),
    }),
  );

  async function unflagQuestion(questionId: string): Promise<boolean> {
    playHaptic('selection');
    const isSaved = await saveChange(() => setFavourite(questionId, false));
    if (isSaved) {
      showToast('success', t('favourites.removed'), {
        action: {
          label: t('favourites.undo'),
          onPress: () => saveChange(() => setFavourite(questionId, true)),
        },
      });
    }
    return isSaved;
  }

  return (
    <Screen>
      <TopBar title={t('favourites.title')} />
      {questions.length > 0 && (
        <FilterBar
          label={t('common.subjects')}
          options={filterOptions}
          value={selectedGroup?.subject.id}
          onChange={setSubjectId}
        />
      )}
      <FlatList
        data={selectedGroup?.questions ?? questions}
        keyExtractor={question => question.id}
        renderItem={({ item }) => (
          <FavouriteCard
            question={item}
            stat={stats.questionStats.get(item.id)}
            onUnflag={() => unflagQuestion(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="flag"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyMessage')}
          >
            <NewTestButton />
          </EmptyState>
        }
        contentContainerStyle={useScrollContentStyle(0)}
        windowSize={7}
      />
      {questions.length > 0 && (
        <ActionBar>
          <Button
            label={t('favourites.testThese')}
            onPress={() =>
              navigation.navigate('TestSetup', {
                mode: 'favourites',
                subjectIds: selectedGroup && [selectedGroup.subject.id],
              })
            }
          />
        </ActionBar>
      )}
    </Screen>
  );
}
