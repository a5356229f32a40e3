import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Span } from '../../domain/richText/parseRichText';
import { getSpokenText } from '../../domain/richText/plainText';
import { splitIntoWords } from '../../domain/richText/splitIntoWords';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { MathExpression } from './MathExpression';
import { type TextAppearance, TextSpans } from './TextSpans';

const SPACE_WIDTH_EM = 0.24;

interface ParagraphProps extends TextAppearance {
  spans: Span[];
}

function hasSpanKind(spans: Span[], kind: Span['kind']): boolean {
  return spans.some(span => span.kind === kind);
}

/** A wrapping row of words, because views nested in Text align differently on each platform. */
function MathParagraph({
  spans,
  align,
  isStruckOut,
  ...appearance
}: ParagraphProps): ReactElement {
  const styles = useStyles();
  const columnGap =
    SPACE_WIDTH_EM * typography[appearance.variant].fontSize * useFontScale();
  // Math that stands alone, such as a choice, has room for full-size fractions.
  const mode = spans.length === 1 ? 'display' : 'inline';

  return (
    <View
      accessible
      aria-label={getSpokenText(spans)}
      style={[
        styles.paragraph,
        align === 'center' && styles.centered,
        isStruckOut && styles.struckOut,
        { columnGap },
      ]}
    >
      {splitIntoWords(spans).map((word, wordIndex) =>
        hasSpanKind(word, 'math') ? (
          <View key={wordIndex} style={styles.word}>
            {word.map((span, spanIndex) =>
              span.kind === 'math' ? (
                <MathExpression
                  key={spanIndex}
                  tex={span.tex}
                  mode={mode}
                  {...appearance}
                />
              ) : (
                <TextSpans key={spanIndex} spans={[span]} {...appearance} />
              ),
            )}
          </View>
        ) : (
          <TextSpans key={wordIndex} spans={word} {...appearance} />
        ),
      )}
      {isStruckOut && <View style={styles.strikeLine} />}
    </View>
  );
}

export function Paragraph(props: ParagraphProps): ReactElement {
  const { spans } = props;
  if (hasSpanKind(spans, 'math')) {
    return <MathParagraph {...props} />;
  }
  return (
    <TextSpans
      aria-label={
        hasSpanKind(spans, 'blank') ? getSpokenText(spans) : undefined
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  paragraph: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  centered: { justifyContent: 'center' },
  word: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  struckOut: { alignSelf: 'flex-start' },
  strikeLine: {
    position: 'absolute',
    left: -3,
    right: -3,
    top: '50%',
    height: 1.5,
    backgroundColor: colors.textMuted,
  },
}));
