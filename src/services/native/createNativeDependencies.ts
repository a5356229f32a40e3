import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { AppDependencies } from '../appDependencies';
import { createNativeServiceDependencies } from './createNativeServiceDependencies';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeHtmlView } from './NativeHtmlView';

const HAPTIC_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativeDependencies(): AppDependencies {
  return {
    ...createNativeServiceDependencies(),
    HtmlView: NativeHtmlView,
    DatePicker: NativeDatePicker,
    playHaptic: effect => HapticFeedback.trigger(HAPTIC_TYPES[effect]),
    setSystemAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
