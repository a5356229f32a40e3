import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  DEFAULT_QUESTION_COUNT,
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
} from '../../domain/limits';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

const PRESET_OPTIONS = [5, 10, 20, 50, 100].map(value => ({
  value,
  label: String(value),
}));

interface CountPickerProps {
  text: string;
  /** The value of `text`, or null when it is not a valid count. */
  count: number | null;
  onChange: (text: string) => void;
}

export function CountPicker({
  text,
  count,
  onChange,
}: CountPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function stepCount(step: number): void {
    onChange(String(count === null ? DEFAULT_QUESTION_COUNT : count + step));
  }

  return (
    <Card style={styles.card}>
      <CardHeader title={t('common.questions')}>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('setup.decreaseCount')}
            disabled={count === MIN_QUESTION_COUNT}
            onPress={() => stepCount(-1)}
          />
          <TextInput
            aria-label={t('setup.countLabel')}
            value={text}
            onChangeText={onChange}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.input, count === null && styles.invalidInput]}
          />
          <IconButton
            icon={Plus}
            label={t('setup.increaseCount')}
            disabled={count === MAX_QUESTION_COUNT}
            onPress={() => stepCount(1)}
          />
        </View>
      </CardHeader>
      {count === null && (
        <AppText role="alert" variant="caption" color="danger" align="right">
          {t('setup.countRange', {
            min: MIN_QUESTION_COUNT,
            max: MAX_QUESTION_COUNT,
          })}
        </AppText>
      )}
      <SegmentedControl
        label={t('setup.countPresets')}
        options={PRESET_OPTIONS}
        value={count}
        onChange={value => onChange(String(value))}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingTop: 12 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 62,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 22,
    color: colors.text,
  },
  invalidInput: { color: colors.danger },
}));
