import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface CardHeaderProps {
  title: string;
  caption?: string;
  children?: ReactNode;
}

export function CardHeader({
  title,
  caption,
  children,
}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});
