import { memo } from 'react';
import type { Question } from '../../domain/contentTypes';
import { getQuestionPreview } from '../../domain/richText/plainText';
import { TextSpans } from '../RichText/TextSpans';

export const QuestionPreview = memo(function QuestionPreviewText({
  question,
}: {
  question: Question;
}) {
  return (
    <TextSpans
      spans={getQuestionPreview(question)}
      variant="readingSmall"
      numberOfLines={2}
    />
  );
});
