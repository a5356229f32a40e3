import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Span } from '../../domain/richText/parseRichText';
import { getWrittenText } from '../../domain/richText/plainText';
import { splitIntoWords } from '../../domain/richText/splitIntoWords';
import { useFontScale } from '../../hooks/useFontScale';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { Paragraph } from './Paragraph';

const CHARACTER_WIDTH_EM = 0.58;
const CELL_PADDING = 7;

function getLongestWordLength(cells: Span[][]): number {
  return Math.max(
    3,
    ...cells.flatMap(splitIntoWords).map(word => getWrittenText(word).length),
  );
}

/** The first row is the header. Columns fill the width, and scroll rather than break a word. */
export function Table({ rows }: { rows: Span[][][] }): ReactElement {
  const styles = useStyles();
  const characterWidth =
    CHARACTER_WIDTH_EM * typography.tableCell.fontSize * useFontScale();
  const [header = []] = rows;
  const columnWidths = header.map(
    (_cell, columnIndex) =>
      getLongestWordLength(rows.map(row => row[columnIndex] ?? [])) *
        characterWidth +
      2 * CELL_PADDING,
  );

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      style={styles.frame}
      contentContainerStyle={styles.table}
    >
      <View role="table" style={styles.table}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[
              styles.row,
              rowIndex === 0 ? styles.headerRow : styles.bodyRow,
            ]}
          >
            {row.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: columnWidths[columnIndex] }]}
              >
                <Paragraph
                  spans={cell}
                  variant="tableCell"
                  align={columnIndex > 0 ? 'center' : undefined}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: 3 },
  headerRow: { backgroundColor: colors.accentSoft },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flexGrow: 1, justifyContent: 'center', padding: CELL_PADDING },
}));
