import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** Fades the content that scrolls behind the tab bar, so that no text shows below the bar. */
export function BottomFade(): ReactElement {
  const gradientId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { pointerEvents: 'none' } });
