import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from '../Touchable';

interface AccessibleRowProps extends ViewProps {
  onPress?: () => void;
}

/** Content that a screen reader reads as one element. It is a button when `onPress` is given. */
export function AccessibleRow({
  onPress,
  ...viewProps
}: AccessibleRowProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} {...viewProps} />
  ) : (
    <View accessible {...viewProps} />
  );
}
