import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseInlineText } from '../../domain/richText/parseRichText';
import { getSpokenText, getWrittenText } from '../../domain/richText/plainText';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { BUTTON_HEIGHT, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { InlineText } from '../RichText';
import { type MarkState, SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

export type ChoiceGrade = 'correct' | 'incorrect' | 'omitted';

export interface ChoiceActions {
  pickChoice: (choiceId: string) => void;
  toggleStrikeOut: (choiceId: string) => void;
}

interface ChoiceRowProps {
  choiceId: string;
  text: string;
  role: 'radio' | 'checkbox';
  isPicked: boolean;
  isStruckOut: boolean;
  grade: ChoiceGrade | null;
  /** Absent when the choice is read-only. */
  actions?: ChoiceActions;
}

function getMarkState(grade: ChoiceGrade | null, isPicked: boolean): MarkState {
  if (grade === null) {
    return isPicked ? 'picked' : 'unpicked';
  }
  return grade === 'incorrect' ? 'incorrect' : 'correct';
}

export const ChoiceRow = memo(function ChoiceRowContent({
  choiceId,
  text,
  role,
  isPicked,
  isStruckOut,
  grade,
  actions,
}: ChoiceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spans = useMemo(() => parseInlineText(text), [text]);
  const maxLengthBesideGrade =
    (useIsNarrowLayout() ? 12 : 18) / useFontScale() ** 2;
  const isGradeBeside = getWrittenText(spans).length <= maxLengthBesideGrade;
  const markState = getMarkState(grade, isPicked);
  const gradeLabel = grade && t(`question.grades.${grade}`);
  const labelParts = [
    getSpokenText(spans),
    grade && t(`question.spokenGrades.${grade}`),
    isStruckOut && t('question.struckOut'),
  ];
  const toggleStrikeOut = actions && (() => actions.toggleStrikeOut(choiceId));

  return (
    <Touchable
      role={role}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isPicked}
      disabled={!actions}
      onPress={actions && (() => actions.pickChoice(choiceId))}
      onLongPress={toggleStrikeOut}
      accessibilityActions={
        actions && [
          {
            name: 'strikeOut',
            label: t(
              isStruckOut ? 'question.restoreChoice' : 'question.strikeOut',
            ),
          },
        ]
      }
      onAccessibilityAction={toggleStrikeOut}
      style={[
        styles.choice,
        styles[markState],
        grade === 'omitted' && styles.omitted,
      ]}
    >
      <SelectionMark
        shape={role === 'radio' ? 'circle' : 'square'}
        state={markState}
      />
      <View style={[styles.content, isGradeBeside && styles.contentRow]}>
        <View style={isGradeBeside && styles.content}>
          <InlineText
            source={text}
            variant="reading"
            color={isStruckOut ? 'textMuted' : 'text'}
            isStruckOut={isStruckOut}
          />
        </View>
        {gradeLabel && (
          <AppText
            variant="badge"
            color={grade === 'incorrect' ? 'danger' : 'success'}
          >
            {gradeLabel}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  choice: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  unpicked: { borderColor: colors.border, backgroundColor: colors.card },
  picked: { borderColor: colors.primary, backgroundColor: colors.accentSoft },
  correct: { borderColor: colors.success, backgroundColor: colors.successSoft },
  incorrect: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  omitted: { borderStyle: 'dashed' },
  content: { flex: 1, gap: 4 },
  contentRow: { flexDirection: 'row', alignItems: 'center' },
}));
