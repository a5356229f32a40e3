import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNetworkStore } from '../../hooks/useStores';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useNetworkStore(state => state.isOnline);
  if (isOnline) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} color="accent" size={13} />
      <AppText
        variant="badge"
        color="onSummaryCard"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.summaryCard,
  },
}));
