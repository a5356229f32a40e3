import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { MAX_REPORT_COMMENT_LENGTH } from '../../domain/limits';
import type { ReportReason } from '../../domain/progressTypes';
import { useSave } from '../../hooks/useSave';
import { useReportsStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';

const REASONS: ReportReason[] = [
  'wrongAnswer',
  'unclearQuestion',
  'unclearExplanation',
  'typo',
  'other',
];

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSave();
  const reportQuestion = useReportsStore(state => state.reportQuestion);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const excessLength = comment.length - MAX_REPORT_COMMENT_LENGTH;

  async function sendReport(selectedReason: ReportReason): Promise<void> {
    if (
      await saveChange(() =>
        reportQuestion(route.params.questionId, {
          reason: selectedReason,
          comment,
        }),
      )
    ) {
      showToast('success', t('report.saved'));
      setIsSaved(true);
    }
  }

  return (
    <Screen>
      <TopBar title={t('report.title')} />
      <FormScrollView>
        <AppText role="heading" variant="smallLabel">
          {t('report.prompt')}
        </AppText>
        <RowGroup>
          {REASONS.map(option => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`report.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
        <TextField
          multiline
          label={t('report.comment')}
          placeholder={t('report.commentPlaceholder')}
          value={comment}
          onChangeText={setComment}
          error={
            excessLength > 0
              ? t('report.commentTooLong', { count: excessLength })
              : undefined
          }
        />
        <Button
          label={t('report.send')}
          isDisabled={reason === null || excessLength > 0}
          onPress={() => reason && sendReport(reason)}
        />
      </FormScrollView>
      <UnsavedChangesGuard
        hasChanges={comment.trim() !== ''}
        isSaved={isSaved}
      />
    </Screen>
  );
}
