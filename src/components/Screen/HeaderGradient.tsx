import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { brandColors, lightColors } from '../../theme/colors';

const GRADIENT_HEIGHT = 360;
const MIDDLE_STOP_HEIGHT = 150;

export function HeaderGradient(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={brandColors.gradientTop} />
            <Stop
              offset={MIDDLE_STOP_HEIGHT / GRADIENT_HEIGHT}
              stopColor={brandColors.gradientMiddle}
            />
            <Stop offset={1} stopColor={lightColors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
