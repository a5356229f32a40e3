import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAuthStore } from '../hooks/useStores';
import { UserStoresContext } from '../store/StoresContext';
import { useTheme } from '../theme/theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const userId = useAuthStore(state => state.account?.userId);
  const userStores = useAuthStore(state => state.userStores);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={userId}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {userStores ? (
        <UserStoresContext value={userStores}>
          <SignedInStack />
        </UserStoresContext>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
