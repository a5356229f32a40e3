import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { HeaderGradient } from './HeaderGradient';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** Reading screens drop the gradient. */
  isPlain?: boolean;
  children?: ReactNode;
}

/** The background, safe area and readable width that every screen shares. */
export function Screen({
  isPlain = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {scheme === 'light' && !isPlain && <HeaderGradient />}
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
}));
