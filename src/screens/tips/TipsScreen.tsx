import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { ContentDownloadState } from '../../components/ContentDownloadState';
import { RowGroupItem } from '../../components/RowGroup/RowGroupItem';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { TipRow } from '../../components/TipRow';
import { groupByKey } from '../../domain/collections';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { useContentStore } from '../../hooks/useStores';
import { SuggestedTipCard } from './SuggestedTipCard';

export function TipsScreen(): ReactElement {
  const { t } = useTranslation();
  const tips = useContentStore(state => state.catalog.activeTips);
  const tipsByCategory = groupByKey(tips, tip => tip.category);

  return (
    <Screen>
      <TabHeader title={t('tips.title')} />
      <SectionList
        sections={[...tipsByCategory].map(([key, data]) => ({ key, data }))}
        keyExtractor={tip => tip.id}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle>{section.key}</SectionTitle>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.data.length}>
            <TipRow tip={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={SuggestedTipCard}
        ListEmptyComponent={
          <ContentDownloadState
            illustration="book"
            title={t('download.tipsTitle')}
          />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={useScrollContentStyle(0)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingVertical: 11 } });
