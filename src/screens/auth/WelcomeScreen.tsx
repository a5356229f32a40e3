import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuthStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { ARTWORK_SIZE, WelcomeArtwork } from './WelcomeArtwork';

/** The height that the name, the tagline and the buttons need. */
const RESERVED_HEIGHT = 440;
const MIN_ARTWORK_SCALE = 0.6;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const hasExpired = useAuthStore(state => state.expiredEmail !== null);
  const artworkScale = Math.min(
    1,
    (width - 2 * GUTTER) / ARTWORK_SIZE.width,
    (height - RESERVED_HEIGHT * fontScale) / ARTWORK_SIZE.height,
  );

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.introduction}>
          {artworkScale >= MIN_ARTWORK_SCALE && !hasExpired && (
            <WelcomeArtwork scale={artworkScale} />
          )}
          <View style={styles.brand}>
            <Logo size={68} />
            <AppText role="heading" variant="display" maxFontSizeMultiplier={1}>
              {t('common.appName')}
            </AppText>
            <AppText color="textMuted" align="center">
              {t('welcome.tagline')}
            </AppText>
          </View>
        </View>
        {hasExpired && (
          <Callout icon={ShieldCheck} message={t('welcome.expired')} />
        )}
        <Button
          label={t('welcome.continue')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="secondary"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('Register')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  brand: { alignItems: 'center', gap: 10, paddingVertical: 12 },
});
