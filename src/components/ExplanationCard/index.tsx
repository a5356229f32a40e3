import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAnswerOutcome } from '../../domain/answerOutcome';
import type { Choice, Question } from '../../domain/contentTypes';
import type { Answer } from '../../domain/progressTypes';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { InlineText, RichText } from '../RichText';
import { SelectionMark } from '../SelectionMark';
import { TextButton } from '../TextButton';

function ChoiceExplanation({
  choice,
  isPicked,
}: {
  choice: Choice;
  isPicked: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.choice, isPicked && styles.pickedChoice]}>
      <InlineText
        source={choice.text}
        variant="readingSmall"
        color={isPicked ? 'danger' : 'textMuted'}
      />
      <InlineText source={choice.explanation ?? ''} variant="readingSmall" />
    </View>
  );
}

interface ExplanationCardProps {
  question: Question;
  answer: Answer | null;
}

export function ExplanationCard({
  question,
  answer,
}: ExplanationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const incorrectChoices = question.choices.filter(
    choice => choice.explanation !== null,
  );
  const pickedChoices = incorrectChoices.filter(choice =>
    answer?.pickedChoiceIds.includes(choice.id),
  );
  const otherChoices = incorrectChoices.filter(
    choice => !pickedChoices.includes(choice),
  );
  const outcome = answer && getAnswerOutcome(question, answer.pickedChoiceIds);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.labelWithIcon}>
          <Icon icon={Lightbulb} />
          <AppText role="heading" variant="heading">
            {t('question.explanation')}
          </AppText>
        </View>
        {outcome && (
          <View style={styles.labelWithIcon}>
            <AppText
              variant="smallLabel"
              color={answer.correct ? 'success' : 'danger'}
            >
              {t(`question.outcomes.${outcome}`)}
            </AppText>
            <SelectionMark
              shape="circle"
              state={answer.correct ? 'correct' : 'incorrect'}
            />
          </View>
        )}
      </View>
      {outcome === 'partlyCorrect' && (
        <AppText variant="caption" color="textMuted">
          {t('question.noPartialCredit')}
        </AppText>
      )}
      <RichText source={question.rationale} variant="readingSmall" />
      {pickedChoices.map(choice => (
        <ChoiceExplanation key={choice.id} choice={choice} isPicked />
      ))}
      {isExpanded &&
        otherChoices.map(choice => (
          <ChoiceExplanation key={choice.id} choice={choice} isPicked={false} />
        ))}
      <View>
        <Divider />
        <View style={styles.header}>
          {otherChoices.length > 0 && (
            <TextButton
              icon={isExpanded ? ChevronUp : ChevronDown}
              label={t(
                isExpanded
                  ? 'question.hideOtherChoices'
                  : 'question.showOtherChoices',
              )}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <TextButton
            icon={MessageSquareWarning}
            color="textMuted"
            label={t('question.report')}
            aria-label={t('report.title')}
            onPress={() =>
              navigation.navigate('Report', { questionId: question.id })
            }
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  labelWithIcon: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  choice: {
    gap: 2,
    padding: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  pickedChoice: { backgroundColor: colors.dangerSoft },
}));
