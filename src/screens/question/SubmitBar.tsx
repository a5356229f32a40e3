import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { CalculatorSheet } from '../../components/CalculatorSheet';
import { IconButton } from '../../components/IconButton';
import {
  INITIAL_CALCULATOR_STATE,
  pressCalculatorKey,
} from '../../domain/calculator/calculator';
import { BUTTON_HEIGHT, radii } from '../../theme/metrics';

interface SubmitBarProps {
  hasCalculator: boolean;
  canSubmit: boolean;
  onSubmit: () => void;
}

export function SubmitBar({
  hasCalculator,
  canSubmit,
  onSubmit,
}: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const [calculatorState, pressKey] = useReducer(
    pressCalculatorKey,
    INITIAL_CALCULATOR_STATE,
  );

  if (isCalculatorOpen) {
    return (
      <CalculatorSheet
        state={calculatorState}
        onKeyPress={pressKey}
        onClose={() => setIsCalculatorOpen(false)}
      />
    );
  }
  return (
    <ActionBar>
      <View style={styles.row}>
        {hasCalculator && (
          <IconButton
            icon={Calculator}
            label={t('calculator.open')}
            onPress={() => setIsCalculatorOpen(true)}
            style={styles.calculatorButton}
          />
        )}
        <View style={styles.submit}>
          <Button
            label={t('question.submit')}
            isDisabled={!canSubmit}
            onPress={onSubmit}
          />
        </View>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  calculatorButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: radii.control,
  },
  submit: { flex: 1 },
});
