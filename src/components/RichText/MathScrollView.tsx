import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Layout rounds widths to whole pixels. */
const WIDTH_TOLERANCE = 1;

interface MathScrollViewProps {
  contentWidth: number;
  children: ReactNode;
}

/** Shows a hint when `contentWidth` overflows, because clipped math can look like a complete expression. */
export function MathScrollView({
  contentWidth,
  children,
}: MathScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const [isClipped, setIsClipped] = useState(false);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setIsClipped(contentWidth > layout.width + WIDTH_TOLERANCE)
      }
      style={styles.container}
    >
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        style={styles.scrollView}
      >
        {children}
      </ScrollView>
      {isClipped && (
        <View style={styles.hint}>
          <Icon icon={MoveHorizontal} color="textMuted" size={14} />
          <AppText variant="badge" color="textMuted" style={styles.hintText}>
            {t('question.scrollHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  scrollView: { flexGrow: 0 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
    paddingTop: 4,
  },
  hintText: { flexShrink: 1 },
});
