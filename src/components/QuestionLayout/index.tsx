import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Question } from '../../domain/contentTypes';
import { getDifficultyBand } from '../../domain/difficulty';
import { useContentStore } from '../../hooks/useStores';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ScreenScrollView } from '../ScreenScrollView';
import { PassageContent } from './PassageContent';
import { PassagePane } from './PassagePane';

/** Below this window height, in units of text size, a pinned passage would leave no room for the choices. */
const MIN_SPLIT_HEIGHT = 640;

interface QuestionLayoutProps {
  question: Question;
  timer?: ReactNode;
  scrollViewProps?: ScrollViewProps & { ref: Ref<ScrollView> };
  children: ReactNode;
}

/** The subject line, the passage and the scrolling area that Question and Review share. */
export function QuestionLayout({
  question,
  timer,
  scrollViewProps,
  children,
}: QuestionLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const catalog = useContentStore(state => state.catalog);
  const subject = catalog.subjectsById.get(question.subjectId);
  const passage =
    question.passageId === null
      ? undefined
      : catalog.passagesById.get(question.passageId);
  // Tables and charts must be seen whole, so only prose is pinned.
  const isPassagePinned =
    subject?.section !== 'quantitative' &&
    !passage?.chart &&
    height / fontScale >= MIN_SPLIT_HEIGHT;
  const difficulty = t(`difficulty.${getDifficultyBand(question.difficulty)}`);

  return (
    <>
      <View style={styles.details}>
        {subject && <Badge label={subject.name} />}
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.difficulty}
        >
          {subject?.section === 'writing'
            ? t('question.skillDrill', { difficulty })
            : difficulty}
        </AppText>
        {timer}
      </View>
      {passage && isPassagePinned && <PassagePane text={passage.text} />}
      <ScreenScrollView {...scrollViewProps}>
        {passage && !isPassagePinned && <PassageContent passage={passage} />}
        {children}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -4,
    paddingHorizontal: GUTTER,
  },
  difficulty: { flexGrow: 1 },
});
