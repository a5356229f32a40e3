import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export function TopBarRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface TopBarProps {
  title?: string;
  /** Defaults to the back button; null shows nothing. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({
  title,
  leading = <BackButton />,
  trailing,
}: TopBarProps): ReactElement {
  return (
    <TopBarRow>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </TopBarRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
