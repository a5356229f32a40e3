import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIME_MS = 5000;

export type ToastKind = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  action?: ToastAction;
  position?: 'top' | 'bottom';
}

export function showToast(
  kind: ToastKind,
  message: string,
  { action, position = 'bottom' }: ToastOptions = {},
): void {
  // Android's keyboard covers a toast. An info toast comes from background work, and must not interrupt typing.
  if (kind !== 'info') {
    Keyboard.dismiss();
  }
  Toast.show({
    type: kind,
    text1: message,
    position,
    props: { action },
    visibilityTime: VISIBILITY_TIME_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
