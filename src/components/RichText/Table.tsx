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

/** Source Serif's approximate advance widths. The first matching pattern applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[mwMW%]/, widthEm: 0.95 },
  { pattern: /[A-Z]/, widthEm: 0.73 },
  { pattern: /[il.,]/, widthEm: 0.36 },
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.58;
const MIN_COLUMN_WIDTH_EM = 2;
const HORIZONTAL_PADDING = 5;

function estimateCharacterWidthEm(character: string): number {
  const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
  return match?.widthEm ?? DEFAULT_CHARACTER_WIDTH_EM;
}

function estimateWordWidthEm(word: Span[]): number {
  return [...getWrittenText(word)]
    .map(estimateCharacterWidthEm)
    .reduce((total, widthEm) => total + widthEm, 0);
}

function estimateColumnWidthEm(cells: Span[][]): number {
  return Math.max(
    MIN_COLUMN_WIDTH_EM,
    ...cells.flatMap(splitIntoWords).map(estimateWordWidthEm),
  );
}

/** The first row is the header. Columns fill the width, and scroll rather than break a word. */
export function Table({ rows }: { rows: Span[][][] }): ReactElement {
  const styles = useStyles();
  const fontSize = typography.tableCell.fontSize * useFontScale();
  const [header = []] = rows;
  const columnWidths = header.map(
    (_cell, columnIndex) =>
      estimateColumnWidthEm(rows.map(row => row[columnIndex] ?? [])) *
        fontSize +
      2 * HORIZONTAL_PADDING,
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
  row: { flexDirection: 'row', paddingHorizontal: HORIZONTAL_PADDING },
  headerRow: { backgroundColor: colors.accentSoft },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: 7,
  },
}));
