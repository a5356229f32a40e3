import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { FullScreenViewer } from '../FullScreenViewer';
import { BorderlessIconButton } from '../IconButton/BorderlessIconButton';
import { RichText } from '../RichText';

const WINDOW_HEIGHT_RATIO = 0.3;

/** A passage that stays in place, with its own scroll position, while the question scrolls. */
export const PassagePane = memo(function PassagePaneContent({
  text,
}: {
  text: string;
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const maxHeight = isCollapsed ? 0 : height * WINDOW_HEIGHT_RATIO;

  return (
    <Card style={styles.pane}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="overline"
          color="textMuted"
          style={styles.title}
        >
          {t('question.passage')}
        </AppText>
        <BorderlessIconButton
          icon={Maximize2}
          label={t('question.enlargePassage')}
          onPress={() => setIsFullScreen(true)}
        />
        <BorderlessIconButton
          icon={isCollapsed ? ChevronDown : ChevronUp}
          label={t(
            isCollapsed ? 'question.showPassage' : 'question.hidePassage',
          )}
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      </View>
      {!isCollapsed && <Divider />}
      <ScrollView
        persistentScrollbar
        aria-hidden={isCollapsed}
        style={{ maxHeight }}
        contentContainerStyle={styles.text}
      >
        <RichText source={text} variant="readingSmall" />
      </ScrollView>
      {isFullScreen && (
        <FullScreenViewer
          title={t('question.passage')}
          onClose={() => setIsFullScreen(false)}
        >
          <RichText source={text} variant="reading" />
        </FullScreenViewer>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  pane: {
    gap: 0,
    padding: 0,
    marginHorizontal: GUTTER,
    marginTop: 4,
    marginBottom: 8,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  title: { flex: 1 },
  text: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
