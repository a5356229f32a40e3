import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Choice, Question } from '../../domain/contentTypes';
import { AppText } from '../AppText';
import { type ChoiceActions, ChoiceRow, type ChoiceGrade } from './ChoiceRow';

const BLANK_NUMERALS = ['i', 'ii', 'iii'];

export interface ChoiceListProps {
  question: Question;
  choiceOrder: readonly string[];
  pickedChoiceIds: readonly string[];
  isGraded: boolean;
  /** Absent when the choices are read-only. */
  editing?: {
    struckOutChoiceIds: readonly string[];
    actions: ChoiceActions;
  };
}

function getGrade(
  question: Question,
  choiceId: string,
  pickedChoiceIds: readonly string[],
): ChoiceGrade | null {
  const isPicked = pickedChoiceIds.includes(choiceId);
  if (!question.correctChoiceIds.includes(choiceId)) {
    return isPicked ? 'incorrect' : null;
  }
  const isOmitted =
    question.format === 'multiSelect' &&
    !isPicked &&
    pickedChoiceIds.length > 0;
  return isOmitted ? 'omitted' : 'correct';
}

export function ChoiceList({
  question,
  choiceOrder,
  pickedChoiceIds,
  isGraded,
  editing,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const isMultiSelect = question.format === 'multiSelect';
  const choices = [...question.choices].sort(
    (left, right) =>
      choiceOrder.indexOf(left.id) - choiceOrder.indexOf(right.id),
  );
  const blankIndexes = [
    ...new Set(choices.map(choice => choice.blankIndex)),
  ].sort();

  function renderChoice({ id, text }: Choice): ReactElement {
    return (
      <ChoiceRow
        key={id}
        choiceId={id}
        text={text}
        role={isMultiSelect ? 'checkbox' : 'radio'}
        isPicked={pickedChoiceIds.includes(id)}
        isStruckOut={editing?.struckOutChoiceIds.includes(id) ?? false}
        grade={isGraded ? getGrade(question, id, pickedChoiceIds) : null}
        actions={editing?.actions}
      />
    );
  }

  return (
    <>
      {blankIndexes.map(blankIndex => {
        const label =
          blankIndex === null
            ? t('question.choices')
            : t('question.blank', { numeral: BLANK_NUMERALS[blankIndex] });
        return (
          <View
            key={label}
            role={isMultiSelect ? 'group' : 'radiogroup'}
            aria-label={label}
            style={styles.group}
          >
            {blankIndex !== null && (
              <AppText variant="smallLabel">{label}</AppText>
            )}
            {choices
              .filter(choice => choice.blankIndex === blankIndex)
              .map(renderChoice)}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
