import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/TextButton';
import type { Answer } from '../../domain/progressTypes';
import { useSave } from '../../hooks/useSave';
import { useDeviceSettingsStore } from '../../hooks/useStores';
import { formatDuration } from '../../utils/formatting';

const TICK_INTERVAL_MS = 1000;

interface QuestionTimerProps {
  answer: Answer | null;
  getElapsedMs: () => number;
}

export function QuestionTimer({
  answer,
  getElapsedMs,
}: QuestionTimerProps): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSave();
  const isHidden = useDeviceSettingsStore(state => state.isTimerHidden);
  const updateSettings = useDeviceSettingsStore(state => state.updateSettings);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isRunning = answer === null;
  const time = formatDuration(answer?.durationMs ?? elapsedMs);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(
      () => setElapsedMs(getElapsedMs()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isRunning, getElapsedMs]);

  return (
    <TextButton
      icon={isHidden ? TimerOff : Timer}
      color="textMuted"
      label={isHidden ? '' : time}
      aria-label={
        isHidden ? t('question.showTimer') : t('question.hideTimer', { time })
      }
      onPress={() =>
        saveChange(() => updateSettings({ isTimerHidden: !isHidden }))
      }
    />
  );
}
