import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { ScoreRing } from '../ScoreRing';

const MIN_DETAILS_WIDTH = 110;

interface ScoreOverviewProps {
  percent: number;
  children: ReactNode;
}

/** A score ring with its details beside it, or below it at large text sizes. */
export function ScoreOverview({
  percent,
  children,
}: ScoreOverviewProps): ReactElement {
  const flexBasis = MIN_DETAILS_WIDTH * useFontScale();
  const ringSize = useIsNarrowLayout() ? 88 : 112;
  return (
    <View style={styles.overview}>
      <ScoreRing percent={percent} size={ringSize} />
      <View style={[styles.details, { flexBasis }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: 9 },
});
