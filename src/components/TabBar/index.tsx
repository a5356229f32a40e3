import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  CARD_GAP,
  GUTTER,
  MAX_CONTENT_WIDTH,
  radii,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { BottomFade } from './BottomFade';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, CARD_GAP) },
      ]}
    >
      <BottomFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={focused && styles.activeCircle}>
                {tabBarIcon?.({
                  focused,
                  size: 22,
                  color: focused ? colors.activeTabIcon : colors.textMuted,
                })}
              </View>
              {!focused && (
                <AppText
                  variant="badge"
                  color="textMuted"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {title}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 20,
    paddingHorizontal: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * GUTTER,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.summaryCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(18, 18, 22, 0.16)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  activeCircle: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
