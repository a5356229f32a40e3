import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { Tip } from '../../domain/contentTypes';
import { useDependencies } from '../../hooks/useDependencies';
import { useFontScale } from '../../hooks/useFontScale';
import { useContentStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { buildArticleHtml } from '../../services/article/buildArticleHtml';
import { useTheme } from '../../theme/theme';
import { formatReadingTime } from '../../utils/formatting';

function TipArticle({
  tip: { title, category, body },
}: {
  tip: Tip;
}): ReactElement {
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

export function TipScreen({ route }: ScreenProps<'Tip'>): ReactElement {
  const tip = useContentStore(state =>
    state.catalog.tipsById.get(route.params.tipId),
  );
  return tip ? <TipArticle tip={tip} /> : <MissingContentScreen />;
}
