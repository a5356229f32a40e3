import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Illustration, type IllustrationName } from '../Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Illustration name={illustration} />
        <AppText
          role="heading"
          variant="subtitle"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  summary: { alignItems: 'center', gap: 10, paddingVertical: 8 },
  title: { maxWidth: 290 },
});
