import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Span } from '../../domain/richText/parseRichText';
import { getWrittenText } from '../../domain/richText/plainText';
import type { ColorName } from '../../theme/colors';
import { getSerifFont, type ReadingVariant } from '../../theme/typography';
import { AppText } from '../AppText';

export interface TextAppearance {
  variant: ReadingVariant;
  color?: ColorName;
  align?: 'center';
  isStruckOut?: boolean;
}

interface TextSpansProps extends TextAppearance, Pick<TextProps, 'aria-label'> {
  spans: Span[];
}

/** Spans without math, as one native text view. */
export function TextSpans({
  spans,
  isStruckOut,
  ...textProps
}: TextSpansProps): ReactElement {
  return (
    <AppText style={isStruckOut && styles.struckOut} {...textProps}>
      {spans.map((span, index) =>
        span.kind === 'text' && (span.isBold || span.isItalic) ? (
          <Text
            key={index}
            style={{ fontFamily: getSerifFont(span.isBold, span.isItalic) }}
          >
            {span.text}
          </Text>
        ) : (
          getWrittenText([span])
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  struckOut: { textDecorationLine: 'line-through' },
});
