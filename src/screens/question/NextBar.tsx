import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useDoubleTapLock } from '../../hooks/useDoubleTapLock';

export function NextBar({
  isLastQuestion,
  onNext,
}: {
  isLastQuestion: boolean;
  onNext: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLocked = useDoubleTapLock();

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
