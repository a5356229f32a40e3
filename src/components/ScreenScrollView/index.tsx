import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';

export function ScreenScrollView(
  props: ComponentPropsWithRef<typeof ScrollView>,
): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={useScrollContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
