import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '.';

/** An icon button for the inside of a card or a text field. */
export function BorderlessIconButton(
  props: ComponentProps<typeof IconButton>,
): ReactElement {
  return <IconButton style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { borderWidth: 0, backgroundColor: 'transparent' },
});
