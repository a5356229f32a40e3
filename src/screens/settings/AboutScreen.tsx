import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TopBar } from '../../components/TopBar';

const SECTIONS = ['questions', 'privacy', 'trademark', 'credits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('about.title')} />
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={64} />
          <AppText variant="subtitle">
            {t('about.version', { version })}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('welcome.tagline')}
          </AppText>
        </View>
        {SECTIONS.map(section => (
          <Card key={section}>
            <CardHeader title={t(`about.${section}.title`)} />
            <AppText color="textMuted">{t(`about.${section}.text`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 8, paddingVertical: 12 },
});
