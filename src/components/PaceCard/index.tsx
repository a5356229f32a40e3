import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SectionPace } from '../../domain/pace';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Columns } from '../Columns';

function SectionPaceColumn({
  section,
  averageDurationMs,
  examDurationMs,
}: SectionPace): ReactElement {
  const { t } = useTranslation();
  const excessMs = averageDurationMs - examDurationMs;
  const isSlower = Math.round(excessMs / 1000) > 0;
  const examPace = formatDuration(examDurationMs);

  return (
    <View accessible style={styles.column}>
      <AppText variant="overline" color="textMuted">
        {t(`sections.${section}`)}
      </AppText>
      <AppText variant="subtitle">{formatDuration(averageDurationMs)}</AppText>
      <AppText variant="caption" color={isSlower ? 'danger' : 'success'}>
        {isSlower
          ? t('pace.slower', { excess: formatDuration(excessMs), examPace })
          : t('pace.onPace', { examPace })}
      </AppText>
    </View>
  );
}

export function PaceCard({
  paces,
}: {
  paces: SectionPace[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (paces.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('pace.title')} caption={t('pace.caption')} />
      <Columns minColumnWidth={115}>
        {paces.map(pace => (
          <SectionPaceColumn key={pace.section} {...pace} />
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ column: { gap: 2 } });
