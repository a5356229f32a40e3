import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AbandonTestDialog } from '../../components/AbandonTestDialog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { computePercentCorrect } from '../../domain/accuracy';
import type { Subject } from '../../domain/contentTypes';
import { DEFAULT_QUESTION_COUNT } from '../../domain/limits';
import type { ProgressStats, Score } from '../../domain/progressTypes';
import {
  findStrongestSubject,
  findWeakestSubject,
} from '../../domain/subjectStatistics';
import { useContentStore, useProgressStore } from '../../hooks/useStores';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { joinDetails } from '../../utils/formatting';

interface HighlightProps {
  kind: 'strongest' | 'weakest';
  subject: Subject;
  score: Score;
  onPress: () => void;
}

function Highlight({
  kind,
  subject,
  score,
  onPress,
}: HighlightProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText
        variant="overline"
        color={kind === 'strongest' ? 'success' : 'danger'}
      >
        {t(`statistics.${kind}.title`)}
      </AppText>
      <AppText variant="label" style={styles.name}>
        {subject.name}
      </AppText>
      <View style={styles.action}>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            t('common.percent', { percent: computePercentCorrect(score) }),
            t(`statistics.${kind}.action`),
          ])}
        </AppText>
        <Icon icon={ChevronRight} color="textMuted" size={16} />
      </View>
    </Card>
  );
}

export function SubjectHighlights({
  stats,
}: {
  stats: ProgressStats;
}): ReactElement | null {
  const navigation = useNavigation();
  const catalog = useContentStore(state => state.catalog);
  const startTest = useProgressStore(state => state.startTest);
  const { launchTest, abandonPrompt } = useTestLauncher('push');
  const strongest = findStrongestSubject(catalog, stats);
  const weakest = findWeakestSubject(catalog, stats);

  if (
    !strongest ||
    !weakest ||
    computePercentCorrect(strongest.score) ===
      computePercentCorrect(weakest.score)
  ) {
    return null;
  }
  return (
    <View>
      <Columns minColumnWidth={135}>
        <Highlight
          kind="strongest"
          {...strongest}
          onPress={() =>
            navigation.navigate('Subject', { subjectId: strongest.subject.id })
          }
        />
        <Highlight
          kind="weakest"
          {...weakest}
          onPress={() =>
            launchTest(() =>
              startTest(
                { subjectIds: [weakest.subject.id], mode: 'seenLeast' },
                DEFAULT_QUESTION_COUNT,
              ),
            )
          }
        />
      </Columns>
      <AbandonTestDialog prompt={abandonPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, padding: 14 },
  name: { flexGrow: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
