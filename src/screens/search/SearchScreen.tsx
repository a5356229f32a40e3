import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { BorderlessIconButton } from '../../components/IconButton/BorderlessIconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { BackButton, TopBarRow } from '../../components/TopBar';
import type { Catalog } from '../../domain/contentTypes';
import { buildSearchIndex } from '../../domain/search';
import { useContentStore } from '../../hooks/useStores';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // Null on the first render, so that the screen opens before the index is built.
  const catalog = useDeferredValue<Catalog | null>(
    useContentStore(state => state.catalog),
    null,
  );
  const index = useMemo(() => catalog && buildSearchIndex(catalog), [catalog]);

  return (
    <Screen>
      <TopBarRow>
        <BackButton />
        <View style={styles.field}>
          <TextField
            isCompact
            autoFocus
            role="searchbox"
            label={t('search.title')}
            icon={Search}
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              query !== '' && (
                <BorderlessIconButton
                  icon={X}
                  label={t('common.clear')}
                  onPress={() => setQuery('')}
                />
              )
            }
          />
        </View>
      </TopBarRow>
      {index && deferredQuery !== '' ? (
        <SearchResultList index={index} query={deferredQuery} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration="magnifier"
            title={t('search.introTitle')}
            message={t('search.introMessage')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
