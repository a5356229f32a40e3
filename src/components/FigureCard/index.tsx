import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Figure } from '../../domain/contentTypes';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FullScreenViewer } from '../FullScreenViewer';
import { Icon } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { FigureDrawing } from './FigureDrawing';

const ZOOM_OPTIONS = [1, 1.5, 2].map(value => ({ value, label: `${value}×` }));

function EnlargedFigure({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * zoom;
  return (
    <>
      <SegmentedControl
        label={t('question.zoom')}
        options={ZOOM_OPTIONS}
        value={zoom}
        onChange={setZoom}
      />
      <ScrollView
        horizontal
        style={styles.viewport}
        contentContainerStyle={styles.centered}
      >
        <FigureDrawing svg={figure.svg} style={{ width }} />
      </ScrollView>
      <AppText variant="readingSmall" color="textMuted" align="center">
        {figure.altText}
      </AppText>
    </>
  );
}

export const FigureCard = memo(function FigureCardContent({
  figure,
}: {
  figure: Figure;
}) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <>
      <Card
        aria-label={t('question.figureLabel', { altText: figure.altText })}
        accessibilityHint={t('question.enlargeFigure')}
        onPress={() => setIsEnlarged(true)}
        style={styles.centered}
      >
        <FigureDrawing svg={figure.svg} style={styles.drawing} />
        <View style={styles.enlargeIcon}>
          <Icon icon={Maximize2} color="textMuted" size={15} />
        </View>
      </Card>
      {isEnlarged && (
        <FullScreenViewer
          title={t('question.figure')}
          onClose={() => setIsEnlarged(false)}
        >
          <EnlargedFigure figure={figure} />
        </FullScreenViewer>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  drawing: { width: '88%', maxWidth: 280 },
  enlargeIcon: { position: 'absolute', top: 12, right: 12 },
  viewport: { marginHorizontal: -GUTTER },
});
