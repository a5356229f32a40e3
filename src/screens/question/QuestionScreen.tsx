import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Screen } from '../../components/Screen';
import { getById } from '../../domain/collections';
import { getCurrentIndex } from '../../domain/testSession';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useContentStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { QuestionHeader } from './QuestionHeader';
import { QuestionPage } from './QuestionPage';

export function QuestionScreen({
  navigation,
  route,
}: ScreenProps<'Question'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const session = useOpenSession(sessionId);
  const [position, setPosition] = useState(() =>
    session ? getCurrentIndex(session) : 0,
  );
  const item = session?.items[position];
  const questionsById = useContentStore(state => state.catalog.questionsById);

  if (!session || !item) {
    return <Screen isPlain />;
  }

  const itemCount = session.items.length;
  const isLastQuestion = position === itemCount - 1;

  function showQuestion(nextPosition: number): void {
    setPosition(nextPosition);
    AccessibilityInfo.announceForAccessibility(
      t('question.progress', { current: nextPosition + 1, total: itemCount }),
    );
  }

  return (
    <Screen isPlain>
      <QuestionHeader item={item} itemCount={itemCount} />
      <QuestionPage
        key={position}
        sessionId={sessionId}
        item={item}
        question={getById(questionsById, item.questionId)}
        isLastQuestion={isLastQuestion}
        onNext={() =>
          isLastQuestion
            ? navigation.replace('Results', { sessionId })
            : showQuestion(position + 1)
        }
      />
    </Screen>
  );
}
