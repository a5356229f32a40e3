import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuestionRow } from '../../components/QuestionRow';
import { SelectionMark } from '../../components/SelectionMark';
import { getById } from '../../domain/collections';
import type { TestItem } from '../../domain/progressTypes';
import { useContentStore } from '../../hooks/useStores';
import { formatDuration } from '../../utils/formatting';

interface ResultRowProps {
  sessionId: string;
  item: TestItem;
}

export const ResultRow = memo(function ResultRowContent({
  sessionId,
  item: { questionId, position, answer },
}: ResultRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useContentStore(state => state.catalog);
  const question = getById(catalog.questionsById, questionId);
  const outcome = answer?.correct ? 'correct' : 'incorrect';
  const durationMs = answer?.durationMs ?? null;

  return (
    <QuestionRow
      question={question}
      details={[
        String(position + 1),
        catalog.subjectsById.get(question.subjectId)?.name,
        durationMs === null ? undefined : formatDuration(durationMs),
        question.retired ? t('common.retired') : undefined,
      ]}
      leading={
        <View role="img" aria-label={t(`question.outcomes.${outcome}`)}>
          <SelectionMark shape="circle" state={outcome} />
        </View>
      }
      onPress={() => navigation.navigate('Review', { questionId, sessionId })}
    />
  );
});
