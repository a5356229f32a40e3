import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupItem } from './RowGroupItem';

/** A card of rows separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowGroupItem index={index} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
