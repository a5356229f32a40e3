import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ExplanationCard } from '../../components/ExplanationCard';
import { FlagButton } from '../../components/FlagButton';
import { QuestionContent } from '../../components/QuestionContent';
import { QuestionLayout } from '../../components/QuestionLayout';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { getById } from '../../domain/collections';
import { createChoiceOrder } from '../../domain/sessionCreation';
import { findLatestAnsweredItem } from '../../domain/testSession';
import { useContentStore, useProgressStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { createRandomSource } from '../../services/randomSource';

/** An unanswered question, such as one flagged before Submit, hides its answer until the user asks. */
export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { questionId, sessionId } = route.params;
  const question = useContentStore(state =>
    getById(state.catalog.questionsById, questionId),
  );
  const item = useProgressStore(({ sessions }) =>
    sessionId === undefined
      ? findLatestAnsweredItem(sessions, questionId)
      : sessions
          .get(sessionId)
          ?.items.find(sessionItem => sessionItem.questionId === questionId),
  );
  const [isRevealed, setIsRevealed] = useState(false);
  const [choiceOrder] = useState(
    () =>
      item?.choiceOrder ?? createChoiceOrder(question, createRandomSource()),
  );
  const answer = item?.answer ?? null;
  const isGraded = answer !== null || isRevealed;

  return (
    <Screen isPlain>
      <TopBar
        title={t('review.title')}
        trailing={<FlagButton questionId={question.id} />}
      />
      <QuestionLayout question={question}>
        {question.retired && (
          <Callout icon={Archive} message={t('review.retired')} />
        )}
        <QuestionContent
          question={question}
          choiceOrder={choiceOrder}
          pickedChoiceIds={answer?.pickedChoiceIds ?? []}
          isGraded={isGraded}
        />
        {isGraded && <ExplanationCard question={question} answer={answer} />}
      </QuestionLayout>
      {!isGraded && (
        <ActionBar>
          <Button
            label={t('review.showAnswer')}
            onPress={() => setIsRevealed(true)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
