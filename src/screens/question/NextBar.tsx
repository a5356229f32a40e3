import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';

/** Next replaces Submit in the same position, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 350;

export function NextBar({
  isLastQuestion,
  onNext,
}: {
  isLastQuestion: boolean;
  onNext: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsLocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ActionBar>
      <Button
        label={t(isLastQuestion ? 'question.seeResults' : 'question.next')}
        trailingIcon={ArrowRight}
        isLocked={isLocked}
        onPress={onNext}
      />
    </ActionBar>
  );
}
