import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  type Role,
} from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapLock';
import { advanceTime } from './asyncHelpers';
import { listHostElements, type Name } from './screenQueries';
import type { TestDevice } from './TestDevice';

type Element = typeof screen.root;

const user = userEvent.setup({ advanceTimers: advanceClock });

/** Advances the fake clock, and renders the updates that timers and promises cause. */
export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => advanceTime(durationMs));
}

/** Completes the storage calls, requests and renders that wait for no delay. */
export function flushUpdates(): Promise<void> {
  return advanceClock(0);
}

/** Waits until a press no longer counts as the second tap of a double tap. */
export function waitForDoubleTapLock(): Promise<void> {
  return advanceClock(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressControl(role: Role, name: Name): Promise<void> {
  await user.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function pressDialogButton(
  dialogTitle: string,
  name: Name,
): Promise<void> {
  await waitForDoubleTapLock();
  const dialog = screen.getByLabelText(dialogTitle);
  await user.press(within(dialog).getByRole('button', { name }));
  await flushUpdates();
}

export async function longPressControl(role: Role, name: Name): Promise<void> {
  await user.longPress(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function emitEvent(
  element: Element,
  eventName: string,
  ...args: unknown[]
): Promise<void> {
  await fireEventAsync(element, eventName, ...args);
  await flushUpdates();
}

/** Performs the action that a screen reader lists as `label`. */
export function performAccessibilityAction(
  element: Element,
  label: string,
): Promise<void> {
  const { name } = element.props.accessibilityActions.find(
    (action: { label: string }) => action.label === label,
  );
  return emitEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
}

/** Jest has no layout engine, so this reports the window's size to each view that measures itself. */
export async function emitLayout(): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } } };
  await act(async () =>
    listHostElements('View').forEach(view => view.props.onLayout?.(event)),
  );
}

async function emitSystemEvent(emit: () => void): Promise<void> {
  await act(async () => emit());
  await flushUpdates();
}

/** Presses the back button on Android, and swipes back on iOS. */
export function navigateBack(): Promise<void> {
  if (Platform.OS === 'android') {
    return emitSystemEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  const topScreen = listHostElements('RNSScreen').at(-1)!;
  return emitEvent(
    topScreen,
    topScreen.props.preventNativeDismiss
      ? 'nativeDismissCancelled'
      : 'dismissed',
    { nativeEvent: { dismissCount: 1 } },
  );
}

export function setOffline(
  device: TestDevice,
  isOffline: boolean,
): Promise<void> {
  return emitSystemEvent(() => device.setOffline(isOffline));
}

/** Entering the foreground also syncs the content and the progress. */
export function setForeground(
  device: TestDevice,
  isForeground: boolean,
): Promise<void> {
  return emitSystemEvent(() =>
    device.dependencies.foregroundMonitor.emit(isForeground),
  );
}

export function emitContentVersion(
  device: TestDevice,
  contentVersion: number,
): Promise<void> {
  return emitSystemEvent(() =>
    device.dependencies.contentUpdates.emit(contentVersion),
  );
}
