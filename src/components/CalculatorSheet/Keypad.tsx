import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalculatorKey } from '../../domain/calculator/calculator';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const KEY_ROWS: CalculatorKey[][] = [
  ['MR', 'MC', 'M+', '(', ')'],
  ['7', '8', '9', '÷', 'C'],
  ['4', '5', '6', '×', 'CE'],
  ['1', '2', '3', '−', '√'],
  ['±', '0', '.', '+', '='],
];
const LETTER_KEYS: CalculatorKey[] = ['MR', 'MC', 'M+', 'C', 'CE'];
const OPERATOR_KEYS: CalculatorKey[] = ['÷', '×', '−', '+'];
/** Metropolis has no glyphs for these keys. */
const SERIF_KEYS: CalculatorKey[] = ['√', '±'];

export function Keypad({
  onKeyPress,
}: {
  onKeyPress: (key: CalculatorKey) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyNames: Partial<Record<CalculatorKey, string>> = t(
    'calculator.keyNames',
    { returnObjects: true },
  );

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={keyNames[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={[
                styles.key,
                OPERATOR_KEYS.includes(key) && styles.operatorKey,
                key === '=' && styles.equalsKey,
              ]}
            >
              <AppText
                variant={LETTER_KEYS.includes(key) ? 'heading' : 'subtitle'}
                color={key === '=' ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={{
                  fontFamily: SERIF_KEYS.includes(key)
                    ? fonts.serifBold
                    : fonts.semiBold,
                }}
              >
                {key}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: { gap: 5 },
  row: { flexDirection: 'row', gap: 5 },
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.progressTrack,
  },
  operatorKey: { backgroundColor: colors.accentSoft },
  equalsKey: { backgroundColor: colors.primary },
}));
