import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Callout } from '../../components/Callout';
import { DeferredMount } from '../../components/DeferredMount';
import { ExplanationCard } from '../../components/ExplanationCard';
import { QuestionContent } from '../../components/QuestionContent';
import { QuestionLayout } from '../../components/QuestionLayout';
import { SlideIn } from '../../components/SlideIn';
import { TextButton } from '../../components/TextButton';
import {
  EMPTY_DRAFT,
  pickChoice,
  toggleStrikeOut,
} from '../../domain/answerDraft';
import { getAnswerOutcome } from '../../domain/answerOutcome';
import { isSelectionComplete } from '../../domain/choiceSelection';
import type { Question } from '../../domain/contentTypes';
import type { TestItem } from '../../domain/progressTypes';
import { useDependencies } from '../../hooks/useDependencies';
import { useSave } from '../../hooks/useSave';
import { useStopwatch } from '../../hooks/useStopwatch';
import { useContentStore, useProgressStore } from '../../hooks/useStores';
import { NextBar } from './NextBar';
import { QuestionTimer } from './QuestionTimer';
import { SubmitBar } from './SubmitBar';
import { useScrollToExplanation } from './useScrollToExplanation';
import { useStrikeOutHint } from './useStrikeOutHint';

interface QuestionPageProps {
  sessionId: string;
  item: TestItem;
  question: Question;
  isLastQuestion: boolean;
  onNext: () => void;
}

/** One question of a test, from the first pick to Next. */
export function QuestionPage({
  sessionId,
  item,
  question,
  isLastQuestion,
  onNext,
}: QuestionPageProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useDependencies();
  const saveChange = useSave();
  const getElapsedMs = useStopwatch();
  const submitAnswer = useProgressStore(state => state.submitAnswer);
  const section = useContentStore(
    state => state.catalog.subjectsById.get(question.subjectId)?.section,
  );
  const { isHintVisible, dismissHint } = useStrikeOutHint();
  const { scrollViewProps, handleExplanationLayout } = useScrollToExplanation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const isSubmitting = useRef(false);
  const { answer, position, choiceOrder } = item;
  const { pickedChoiceIds } = answer ?? draft;

  async function submitDraft(): Promise<void> {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    const isSaved = await saveChange(() =>
      submitAnswer({
        sessionId,
        position,
        pickedChoiceIds,
        durationMs: getElapsedMs(),
      }),
    );
    isSubmitting.current = false;
    if (isSaved) {
      const outcome = getAnswerOutcome(question, pickedChoiceIds);
      playHaptic(outcome === 'correct' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(
        t(`question.outcomes.${outcome}`),
      );
      dismissHint();
    }
  }

  const actions = useMemo(
    () => ({
      pickChoice: (choiceId: string) =>
        setDraft(current => pickChoice(current, question, choiceId)),
      toggleStrikeOut: (choiceId: string) => {
        playHaptic('selection');
        setDraft(current => toggleStrikeOut(current, choiceId));
      },
    }),
    [playHaptic, question],
  );
  const editing = { struckOutChoiceIds: draft.struckOutChoiceIds, actions };

  return (
    <>
      <QuestionLayout
        question={question}
        timer={<QuestionTimer answer={answer} getElapsedMs={getElapsedMs} />}
        scrollViewProps={scrollViewProps}
      >
        {!answer && isHintVisible && (
          <Callout
            icon={Strikethrough}
            message={t('question.strikeOutHint')}
            action={
              <TextButton
                label={t('question.dismissHint')}
                onPress={dismissHint}
              />
            }
          />
        )}
        <QuestionContent
          question={question}
          choiceOrder={choiceOrder}
          pickedChoiceIds={pickedChoiceIds}
          isGraded={answer !== null}
          editing={answer ? undefined : editing}
        />
        {answer && (
          <DeferredMount>
            <SlideIn onLayout={handleExplanationLayout}>
              <ExplanationCard question={question} answer={answer} />
            </SlideIn>
          </DeferredMount>
        )}
      </QuestionLayout>
      {answer ? (
        <NextBar isLastQuestion={isLastQuestion} onNext={onNext} />
      ) : (
        <SubmitBar
          hasCalculator={section === 'quantitative'}
          canSubmit={isSelectionComplete(question, pickedChoiceIds)}
          onSubmit={submitDraft}
        />
      )}
    </>
  );
}
