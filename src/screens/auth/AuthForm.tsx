import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormScrollView } from '../../components/FormScrollView';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

interface AuthFormProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthForm({
  title,
  description,
  children,
}: AuthFormProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen>
      <TopBar />
      <FormScrollView>
        <View style={styles.form}>
          {!isNarrow && <Logo size={52} />}
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textMuted">{description}</AppText>
          </View>
          {children}
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 18, padding: 8 },
  heading: { gap: 8 },
});
