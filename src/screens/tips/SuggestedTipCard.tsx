import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { getTipIcon } from '../../components/TipRow/tipIcons';
import { Touchable } from '../../components/Touchable';
import { findWeakestSubject } from '../../domain/subjectStatistics';
import { useFocusedProgress } from '../../hooks/useFocusedProgress';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useContentStore } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/theme';
import { formatReadingTime, joinDetails } from '../../utils/formatting';

/** The first tip on the weakest subject or, until there is one, the first tip of all. */
export function SuggestedTipCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const quadrantSize = useIsNarrowLayout() ? 80 : 110;
  const { stats } = useFocusedProgress();
  const catalog = useContentStore(state => state.catalog);
  const weakestSubject = findWeakestSubject(catalog, stats)?.subject;
  const subjectTip = catalog.activeTips.find(
    ({ subjectId }) => subjectId === weakestSubject?.id,
  );
  const tip = subjectTip ?? catalog.activeTips[0];

  if (!tip) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('Tip', { tipId: tip.id })}>
      <SummaryCard style={styles.card}>
        <View
          style={[
            styles.quadrant,
            {
              width: quadrantSize,
              height: quadrantSize,
              borderTopLeftRadius: quadrantSize,
            },
          ]}
        >
          <Icon
            icon={getTipIcon(tip)}
            color="onAccent"
            size={quadrantSize * 0.4}
          />
        </View>
        <AppText variant="overline" color="accent">
          {t(subjectTip ? 'tips.forWeakestSubject' : 'tips.startHere')}
        </AppText>
        <View style={[styles.text, { marginRight: quadrantSize - 12 }]}>
          <AppText
            variant="subtitle"
            color="onSummaryCard"
            maxFontSizeMultiplier={1.5}
          >
            {tip.title}
          </AppText>
          <AppText variant="caption" color="onSummaryCardMuted">
            {joinDetails([
              subjectTip ? weakestSubject?.name : tip.category,
              formatReadingTime(tip.body),
            ])}
          </AppText>
        </View>
      </SummaryCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { minHeight: 136, gap: 10, justifyContent: 'center' },
  text: { gap: 8 },
  quadrant: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 16,
    paddingLeft: 16,
    backgroundColor: colors.accent,
  },
}));
