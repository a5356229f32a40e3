import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../domain/contentTypes';
import { joinDetails } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { QuestionPreview } from '../QuestionPreview';
import { Touchable } from '../Touchable';

interface QuestionRowProps {
  question: Question;
  details: (string | undefined)[];
  leading?: ReactNode;
  onPress: () => void;
}

export function QuestionRow({
  question,
  details,
  leading,
  onPress,
}: QuestionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <QuestionPreview question={question} />
        <AppText variant="caption" color="textMuted">
          {joinDetails(details)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 3 },
});
