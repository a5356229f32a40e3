import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AbandonTestDialog } from '../../components/AbandonTestDialog';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import type { TestSession } from '../../domain/progressTypes';
import { getRetakeQuestions, type RetakeScope } from '../../domain/retake';
import { useDoubleTapLock } from '../../hooks/useDoubleTapLock';
import { useContentStore, useProgressStore } from '../../hooks/useStores';
import { useTestLauncher } from '../../hooks/useTestLauncher';

export function RetakeBar({
  session,
  hasMissed,
}: {
  session: TestSession;
  hasMissed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const catalog = useContentStore(state => state.catalog);
  const startRetake = useProgressStore(state => state.startRetake);
  const { launchTest, abandonPrompt } = useTestLauncher('replace');
  const isLocked = useDoubleTapLock();
  const { retiredCount } = getRetakeQuestions(session, 'all', catalog);

  function renderButton(
    kind: RetakeScope,
    variant: 'primary' | 'secondary',
  ): ReactElement {
    return (
      <Button
        variant={variant}
        label={t(`results.retake.${kind}`)}
        isDisabled={
          getRetakeQuestions(session, kind, catalog).questions.length === 0
        }
        isLocked={isLocked}
        onPress={() => launchTest(() => startRetake(session.id, kind))}
      />
    );
  }

  return (
    <ActionBar>
      {retiredCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('results.retiredNotice', { count: retiredCount })}
        </AppText>
      )}
      <Columns minColumnWidth={130}>
        {renderButton('all', hasMissed ? 'secondary' : 'primary')}
        {hasMissed && renderButton('missed', 'primary')}
      </Columns>
      <AbandonTestDialog prompt={abandonPrompt} />
    </ActionBar>
  );
}
