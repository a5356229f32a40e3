import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Span } from '../../domain/richText/parseRichText';
import { getWrittenText } from '../../domain/richText/plainText';
import type { ColorName } from '../../theme/colors';
import { getSerifFace } from '../../theme/fontFaces';
import type { ReadingVariant } from '../../theme/typography';
import { AppText } from '../AppText';

export interface TextAppearance {
  variant: ReadingVariant;
  color?: ColorName;
  align?: 'center';
  isStruckOut?: boolean;
}

interface TextSpansProps
  extends
    TextAppearance,
    Pick<TextProps, 'aria-label' | 'numberOfLines' | 'allowFontScaling'> {
  spans: Span[];
}

function renderSpan(span: Span, index: number): ReactElement | string {
  const text = getWrittenText([span]);
  if (span.kind === 'blank') {
    return (
      <Text key={index} style={styles.blank}>
        {text}
      </Text>
    );
  }
  if (span.kind === 'text' && (span.isBold || span.isItalic)) {
    return (
      <Text key={index} style={getSerifFace(span)}>
        {text}
      </Text>
    );
  }
  return text;
}

/** Spans as one native text view. Math is written as plain text, not typeset. */
export function TextSpans({
  spans,
  isStruckOut,
  ...textProps
}: TextSpansProps): ReactElement {
  return (
    <AppText style={isStruckOut && styles.struckOut} {...textProps}>
      {spans.map(renderSpan)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Overlapping underscores draw one unbroken line.
  blank: { letterSpacing: -1.8 },
  struckOut: { textDecorationLine: 'line-through' },
});
