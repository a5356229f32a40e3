import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Divider } from '../Divider';

interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualized list can look like a single card. */
export function RowGroupItem({
  index,
  rowCount,
  children,
}: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    paddingHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
