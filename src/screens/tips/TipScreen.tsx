import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { getById } from '../../domain/collections';
import { useDependencies } from '../../hooks/useDependencies';
import { useFontScale } from '../../hooks/useFontScale';
import { useContentStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { buildArticleHtml } from '../../services/article/buildArticleHtml';
import { useTheme } from '../../theme/theme';
import { formatReadingTime } from '../../utils/formatting';

export function TipScreen({ route }: ScreenProps<'Tip'>): ReactElement {
  const { title, category, body } = useContentStore(state =>
    getById(state.catalog.tipsById, route.params.tipId),
  );
  const { HtmlView } = useDependencies();
  const theme = useTheme();
  const fontScale = useFontScale();
  const bottomInset = useSafeAreaInsets().bottom;
  const html = useMemo(
    () =>
      buildArticleHtml(
        { title, body, caption: formatReadingTime(body) },
        { theme, fontScale, bottomInset },
      ),
    [title, body, theme, fontScale, bottomInset],
  );

  return (
    <Screen isPlain>
      <TopBar title={category} />
      <HtmlView html={html} title={title} />
    </Screen>
  );
}
