import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';

/** Space kept between the focused field and the keyboard, for the field's error and the button below it. */
const KEYBOARD_OFFSET = 150;

export function FormScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={useScrollContentStyle()}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
