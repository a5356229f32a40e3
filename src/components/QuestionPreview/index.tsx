import { memo } from 'react';
import type { Question } from '../../domain/contentTypes';
import { getQuestionPreview } from '../../domain/richText/plainText';
import { AppText } from '../AppText';

export const QuestionPreview = memo(function QuestionPreviewText({
  question,
}: {
  question: Question;
}) {
  return (
    <AppText variant="readingSmall" numberOfLines={2}>
      {getQuestionPreview(question)}
    </AppText>
  );
});
