import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import { usePreferencesStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { formatShortDate, joinDetails } from '../../utils/formatting';
import { AccountSection } from './AccountSection';
import { AppearancePicker } from './AppearancePicker';
import { BackupStatusRow } from './BackupStatusRow';
import { ContentSyncRow } from './ContentSyncRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { examDate, dailyGoal } = usePreferencesStore(
    state => state.preferences,
  );
  const planSummary = joinDetails([
    examDate === null ? undefined : formatShortDate(examDate),
    dailyGoal === null
      ? undefined
      : t('plan.goalSummary', { count: dailyGoal }),
  ]);

  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScreenScrollView>
        <RowGroup>
          <BackupStatusRow />
        </RowGroup>
        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <AppearancePicker />
        <SectionTitle>{t('settings.study')}</SectionTitle>
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title={t('plan.title')}
            subtitle={planSummary || t('plan.notSet')}
            onPress={() => navigation.navigate('StudyPlan')}
          />
          <ContentSyncRow />
        </RowGroup>
        <SectionTitle>{t('settings.account')}</SectionTitle>
        <AccountSection />
        <TextButton
          color="textMuted"
          label={joinDetails([
            t('about.version', { version }),
            t('about.title'),
          ])}
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
