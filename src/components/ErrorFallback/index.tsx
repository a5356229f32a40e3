import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function ErrorFallback({
  resetErrorBoundary,
}: {
  resetErrorBoundary: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="warning"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
}));
