import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AbandonTestDialog } from '../../components/AbandonTestDialog';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { QuestionRow } from '../../components/QuestionRow';
import { RowList } from '../../components/RowList';
import { TipRow } from '../../components/TipRow';
import type { Question, Tip } from '../../domain/contentTypes';
import { searchContent, type SearchIndex } from '../../domain/search';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useContentStore } from '../../hooks/useStores';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { formatMissedCount } from '../../utils/formatting';

const SCOPES = ['all', 'questions', 'tips'] as const;
type Scope = (typeof SCOPES)[number];

interface SearchResultListProps {
  index: SearchIndex;
  query: string;
}

export const SearchResultList = memo(function SearchResults({
  index,
  query,
}: SearchResultListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subjectsById = useContentStore(state => state.catalog.subjectsById);
  const { stats, startSingleQuestionTest } = useFocusedProgress();
  const { launchTest, abandonPrompt } = useTestLauncher('push');
  const [scope, setScope] = useState<Scope>('all');

  const resultsByScope = useMemo((): Record<Scope, (Question | Tip)[]> => {
    const { questions, tips } = searchContent(index, query);
    return { all: [...tips, ...questions], questions, tips };
  }, [index, query]);
  const scopeOptions = SCOPES.map(value => ({
    value,
    label: t('common.labelWithCount', {
      label: t(`search.scopes.${value}`),
      count: resultsByScope[value].length,
    }),
  }));

  /** An unanswered question opens as a test, so that search never reveals a correct choice. */
  function openQuestion(questionId: string): void {
    Keyboard.dismiss();
    if (stats.questionStats.has(questionId)) {
      navigation.navigate('Review', { questionId });
    } else {
      launchTest(() => startSingleQuestionTest(questionId));
    }
  }

  function renderResult(result: Question | Tip): ReactElement {
    return 'stem' in result ? (
      <QuestionRow
        question={result}
        details={[
          subjectsById.get(result.subjectId)?.name,
          formatMissedCount(stats.questionStats.get(result.id)),
        ]}
        onPress={() => openQuestion(result.id)}
      />
    ) : (
      <TipRow tip={result} />
    );
  }

  return (
    <>
      <FilterBar
        label={t('search.scopeLabel')}
        options={scopeOptions}
        value={scope}
        onChange={setScope}
      />
      <RowList
        // A new key returns the list to its first row.
        key={`${scope}:${query}`}
        items={resultsByScope[scope]}
        getKey={result => result.id}
        renderRow={renderResult}
        emptyState={
          <EmptyState
            illustration="magnifier"
            title={t('search.noResultsTitle')}
            message={t('search.noResultsMessage')}
          />
        }
      />
      <AbandonTestDialog prompt={abandonPrompt} />
    </>
  );
});
