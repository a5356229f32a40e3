import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  CalculatorKey,
  CalculatorState,
} from '../../domain/calculator/calculator';
import {
  getDisplayText,
  getPendingText,
} from '../../domain/calculator/display';
import { ActionBar } from '../ActionBar';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { SlideIn } from '../SlideIn';
import { Keypad } from './Keypad';

interface CalculatorSheetProps {
  state: CalculatorState;
  onKeyPress: (key: CalculatorKey) => void;
  onClose: () => void;
}

/** Not modal, so the question above it can still be read and scrolled. */
export function CalculatorSheet({
  state,
  onKeyPress,
  onClose,
}: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayText = getDisplayText(state);

  // Android's back button, which dispatches GO_BACK, closes the sheet instead of the test.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? onClose() : navigation.dispatch(action),
  );

  return (
    <SlideIn>
      <ActionBar>
        <View style={styles.header}>
          <IconButton
            icon={ChevronDown}
            label={t('calculator.close')}
            onPress={onClose}
          />
          {state.memory !== 0 && <Badge label={t('calculator.memory')} />}
          <View
            accessible
            role="status"
            aria-live="polite"
            aria-label={t('calculator.display', { value: displayText })}
            style={styles.display}
          >
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="head"
              maxFontSizeMultiplier={1}
            >
              {getPendingText(state)}
            </AppText>
            <AppText
              variant="title"
              color={Number.isNaN(state.operand) ? 'danger' : 'text'}
              maxFontSizeMultiplier={1}
            >
              {displayText}
            </AppText>
          </View>
        </View>
        <Keypad onKeyPress={onKeyPress} />
      </ActionBar>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  display: {
    flex: 1,
    height: 52,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});
