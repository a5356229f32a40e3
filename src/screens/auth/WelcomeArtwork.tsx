import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TextSpans } from '../../components/RichText/TextSpans';
import { ScoreRing } from '../../components/ScoreRing';
import { SelectionMark } from '../../components/SelectionMark';
import { SummaryCard } from '../../components/SummaryCard';
import { parseInlineText } from '../../domain/richText/parseRichText';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export const ARTWORK_SIZE = { width: 350, height: 290 };

/** Text that is part of the picture, so it ignores the system text size. */
function ArtworkText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

export function WelcomeArtwork({ scale }: { scale: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginVertical = (ARTWORK_SIZE.height * (scale - 1)) / 2;

  return (
    <View
      aria-hidden
      style={[ARTWORK_SIZE, { marginVertical, transform: [{ scale }] }]}
    >
      <Card style={styles.question}>
        <TextSpans
          spans={parseInlineText(t('welcome.artwork.stem'))}
          variant="readingSmall"
          allowFontScaling={false}
        />
        <View style={styles.choice}>
          <SelectionMark shape="circle" state="correct" />
          <ArtworkText variant="reading" style={styles.choiceText}>
            {t('welcome.artwork.choice')}
          </ArtworkText>
          <ArtworkText variant="badge" color="success">
            {t('question.grades.correct')}
          </ArtworkText>
        </View>
      </Card>
      <SummaryCard style={styles.summary}>
        <ScoreRing percent={82} size={104} />
        <View>
          <ArtworkText variant="caption" color="onSummaryCardMuted">
            {t('welcome.artwork.period')}
          </ArtworkText>
          <View style={styles.trend}>
            <Icon icon={TrendingUp} color="accent" size={18} />
            <ArtworkText variant="heading" color="accent">
              {t('welcome.artwork.change')}
            </ArtworkText>
          </View>
        </View>
      </SummaryCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: {
    position: 'absolute',
    top: 12,
    left: 4,
    width: 246,
    transform: [{ rotate: '-5deg' }],
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.successSoft,
  },
  choiceText: { flex: 1 },
  summary: {
    position: 'absolute',
    right: 0,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 17,
    transform: [{ rotate: '4deg' }],
  },
  trend: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
