import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/contentTypes';
import { AppText } from '../AppText';
import { ChartCard } from '../ChartCard';
import { FigureCard } from '../FigureCard';
import { RichText } from '../RichText';
import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { Quantities } from './Quantities';

function getInstruction(
  { format, requiredChoiceCount, subjectId }: Question,
  t: TFunction,
): string | null {
  if (format === 'singleChoice') {
    return null;
  }
  if (format === 'multiBlank') {
    return t('question.instructions.eachBlank');
  }
  if (requiredChoiceCount === null) {
    return t('question.instructions.allThatApply');
  }
  return subjectId === 'sentence-equivalence'
    ? t('question.instructions.equivalentPair')
    : t('question.instructions.exactCount', { count: requiredChoiceCount });
}

/** A question's figure, stem, quantities and choices. */
export function QuestionContent(props: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { question } = props;
  const instruction = getInstruction(question, t);

  return (
    <>
      {question.figure && <FigureCard figure={question.figure} />}
      {question.chart && <ChartCard chart={question.chart} />}
      <RichText source={question.stem} variant="reading" />
      {question.comparison && <Quantities {...question.comparison} />}
      {instruction && (
        <AppText variant="caption" color="textMuted">
          {instruction}
        </AppText>
      )}
      <ChoiceList {...props} />
    </>
  );
}
