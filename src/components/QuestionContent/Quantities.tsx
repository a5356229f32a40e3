import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comparison } from '../../domain/contentTypes';
import { parseInlineText } from '../../domain/richText/parseRichText';
import { typesetMath } from '../../services/math/typesetMath';
import { typography } from '../../theme/typography';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { InlineText } from '../RichText';

const MIN_TEXT_WIDTH = 112;
const CARD_PADDING = 10;

/** The widths of the parts of `source` that cannot wrap. */
function listMathWidths(source: string): number[] {
  return parseInlineText(source).map(span =>
    span.kind === 'math'
      ? (typesetMath(span.tex, 'display')?.widthEm ?? 0) *
        typography.reading.fontSize
      : 0,
  );
}

function Quantity({
  label,
  source,
}: {
  label: string;
  source: string;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textMuted" align="center">
        {label}
      </AppText>
      <View style={styles.value}>
        <InlineText source={source} variant="reading" align="center" />
      </View>
    </Card>
  );
}

export const Quantities = memo(function QuantitiesContent({
  quantityA,
  quantityB,
}: Comparison) {
  const { t } = useTranslation();
  const contentWidth = Math.max(
    MIN_TEXT_WIDTH,
    ...[quantityA, quantityB].flatMap(listMathWidths),
  );
  return (
    <Columns minColumnWidth={contentWidth + 2 * (CARD_PADDING + 2)}>
      <Quantity label={t('question.quantityA')} source={quantityA} />
      <Quantity label={t('question.quantityB')} source={quantityB} />
    </Columns>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  value: { flexGrow: 1, justifyContent: 'center' },
});
