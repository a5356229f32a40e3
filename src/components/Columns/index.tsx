import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';

interface ColumnsProps {
  /** The least width of a column at the default text size. */
  minColumnWidth: number;
  children: ReactNode;
}

/** Equal columns that stack when the text no longer fits side by side. */
export function Columns({
  minColumnWidth,
  children,
}: ColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
  column: { flexGrow: 1, flexShrink: 1 },
});
