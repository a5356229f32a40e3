import { useNavigation } from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { QuestionPreview } from '../../components/QuestionPreview';
import type { Question } from '../../domain/contentTypes';
import type { QuestionStat } from '../../domain/progressTypes';
import { useContentStore } from '../../hooks/useStores';
import { CARD_GAP, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatMissedCount } from '../../utils/formatting';

const ACTION_WIDTH = 104;
const UNFLAG_DISTANCE = 80;

function UnflagAction(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <View style={styles.actionBackground} />
      <Icon icon={FlagOff} color="onStatus" />
      <AppText
        variant="smallLabel"
        color="onStatus"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('favourites.unflag')}
      </AppText>
    </View>
  );
}

interface FavouriteCardProps {
  question: Question;
  stat: QuestionStat | undefined;
  /** Resolves to whether the change was saved. */
  onUnflag: () => Promise<boolean>;
}

export function FavouriteCard({
  question,
  stat,
  onUnflag,
}: FavouriteCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const subject = useContentStore(state =>
    state.catalog.subjectsById.get(question.subjectId),
  );
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  async function handleSwipe(): Promise<void> {
    const isSaved = await onUnflag();
    if (!isSaved) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={UNFLAG_DISTANCE}
      renderRightActions={() => <UnflagAction />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cardBackground}
    >
      <Card
        accessibilityActions={[
          { name: 'unflag', label: t('favourites.unflag') },
        ]}
        onAccessibilityAction={onUnflag}
        onPress={() =>
          !isSwiping.current &&
          navigation.navigate('Review', { questionId: question.id })
        }
      >
        <View style={styles.header}>
          {subject && <Badge label={subject.name} />}
          <AppText variant="caption" color="textMuted">
            {question.retired ? t('common.retired') : formatMissedCount(stat)}
          </AppText>
        </View>
        <QuestionPreview question={question} />
      </Card>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { marginBottom: CARD_GAP, overflow: 'visible' },
  // A pressed card is translucent, and the action must not show through it.
  cardBackground: { borderRadius: radii.card, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  // Extends under the card, so that the card's rounded corners show no gap.
  actionBackground: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    right: 1,
    width: ACTION_WIDTH + 2 * radii.card,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
