import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textMuted"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, marginHorizontal: 4 },
});
