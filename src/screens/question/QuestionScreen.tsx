import { type ReactElement, useState } from 'react';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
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
  const { sessionId } = route.params;
  const session = useOpenSession(sessionId);
  const [position, setPosition] = useState(() =>
    session ? getCurrentIndex(session) : 0,
  );
  const item = session?.items[position];
  const question = useContentStore(
    state => item && state.catalog.questionsById.get(item.questionId),
  );

  if (!session || !item) {
    return <Screen isPlain />;
  }
  if (!question) {
    return <MissingContentScreen />;
  }

  const isLastQuestion = position === session.items.length - 1;
  return (
    <Screen isPlain>
      <QuestionHeader item={item} itemCount={session.items.length} />
      <QuestionPage
        key={position}
        sessionId={sessionId}
        item={item}
        question={question}
        isLastQuestion={isLastQuestion}
        onNext={() =>
          isLastQuestion
            ? navigation.replace('Results', { sessionId })
            : setPosition(position + 1)
        }
      />
    </Screen>
  );
}
