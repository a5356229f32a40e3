import Goal from 'lucide-react-native/icons/goal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { MAX_DAILY_GOAL } from '../../domain/limits';
import { parseCount } from '../../domain/parseCount';
import { useSave } from '../../hooks/useSave';
import { usePreferencesStore } from '../../hooks/useStores';
import { ExamDateField } from './ExamDateField';

const GOAL_PRESETS = ['', '10', '20', '35', '50'];

export function StudyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSave();
  const preferences = usePreferencesStore(state => state.preferences);
  const savePreferences = usePreferencesStore(state => state.savePreferences);
  const [examDate, setExamDate] = useState(preferences.examDate);
  const [goalText, setGoalText] = useState(String(preferences.dailyGoal ?? ''));
  const [isSaved, setIsSaved] = useState(false);
  const dailyGoal = parseCount(goalText, MAX_DAILY_GOAL);
  const isGoalInvalid = dailyGoal === null && goalText.trim() !== '';

  async function savePlan(): Promise<void> {
    setIsSaved(
      await saveChange(() => savePreferences({ examDate, dailyGoal })),
    );
  }

  return (
    <Screen>
      <TopBar title={t('plan.title')} />
      <FormScrollView>
        <ExamDateField value={examDate} onChange={setExamDate} />
        <Card>
          <CardHeader title={t('plan.dailyGoal')} />
          <SegmentedControl
            label={t('plan.dailyGoal')}
            options={GOAL_PRESETS.map(value => ({
              value,
              label: value || t('plan.noGoal'),
            }))}
            value={goalText}
            onChange={setGoalText}
          />
          <TextField
            label={t('plan.goalLabel')}
            icon={Goal}
            value={goalText}
            onChangeText={setGoalText}
            inputMode="numeric"
            enterKeyHint="done"
            hint={t('plan.goalHint')}
            error={
              isGoalInvalid
                ? t('setup.countRange', { min: 1, max: MAX_DAILY_GOAL })
                : undefined
            }
          />
        </Card>
        <Button
          label={t('plan.save')}
          isDisabled={isGoalInvalid}
          onPress={savePlan}
        />
      </FormScrollView>
      <UnsavedChangesGuard
        hasChanges={
          examDate !== preferences.examDate ||
          dailyGoal !== preferences.dailyGoal
        }
        isSaved={isSaved}
      />
    </Screen>
  );
}
