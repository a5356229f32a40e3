import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Block,
  parseInlineText,
  parseRichText,
} from '../../domain/richText/parseRichText';
import { AppText } from '../AppText';
import { DisplayMath } from './MathExpression';
import { Paragraph } from './Paragraph';
import { Table } from './Table';
import type { TextAppearance } from './TextSpans';

interface RichTextProps extends TextAppearance {
  source: string;
}

function renderBlocks(
  blocks: Block[],
  appearance: TextAppearance,
): ReactElement[] {
  return blocks.map((block, index) => {
    switch (block.kind) {
      case 'paragraph':
        return <Paragraph key={index} spans={block.spans} {...appearance} />;
      case 'displayMath':
        return <DisplayMath key={index} tex={block.tex} {...appearance} />;
      case 'table':
        return <Table key={index} rows={block.rows} />;
      case 'list':
        return (
          <View key={index} style={styles.list}>
            {block.items.map((item, itemIndex) => (
              <View key={itemIndex} style={styles.listItem}>
                <AppText variant={appearance.variant}>{item.marker}</AppText>
                <View style={styles.listItemContent}>
                  {renderBlocks(item.blocks, appearance)}
                </View>
              </View>
            ))}
          </View>
        );
    }
  });
}

/** Paragraphs, lists, tables and math from the content's Markdown subset. */
export const RichText = memo(function RichTextContent({
  source,
  ...appearance
}: RichTextProps) {
  return (
    <View style={styles.blocks}>
      {renderBlocks(parseRichText(source), appearance)}
    </View>
  );
});

/** One line of the Markdown subset, with no block syntax. */
export const InlineText = memo(function InlineTextContent({
  source,
  ...appearance
}: RichTextProps) {
  return <Paragraph spans={parseInlineText(source)} {...appearance} />;
});

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  list: { gap: 4 },
  listItem: { flexDirection: 'row', gap: 8, paddingLeft: 4 },
  listItemContent: { flex: 1, gap: 4 },
});
