import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentDownloadState } from '../ContentDownloadState';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { TopBar } from '../TopBar';

/** For a record that another device used and this device has not downloaded yet. */
export function MissingContentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <ContentDownloadState title={t('download.questionsTitle')} />
      </ScreenScrollView>
    </Screen>
  );
}
