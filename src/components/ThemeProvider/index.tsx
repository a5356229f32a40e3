import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceSettingsStore } from '../../hooks/useStores';
import { ThemeContext, themes } from '../../theme/theme';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { setSystemAppearance } = useDependencies();
  const appearance = useDeviceSettingsStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    setSystemAppearance(appearance);
  }, [appearance, setSystemAppearance]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
