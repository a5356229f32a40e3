import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SectionPace } from '../../domain/pace';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

function SectionPaceRow({
  section,
  averageDurationMs,
  examDurationMs,
}: SectionPace): ReactElement {
  const { t } = useTranslation();
  const excessMs = averageDurationMs - examDurationMs;
  const isSlower = Math.round(excessMs / 1000) > 0;
  const examPace = formatDuration(examDurationMs);

  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{t(`sections.${section}`)}</AppText>
        <AppText variant="caption" color={isSlower ? 'danger' : 'success'}>
          {isSlower
            ? t('pace.slower', { excess: formatDuration(excessMs), examPace })
            : t('pace.onPace', { examPace })}
        </AppText>
      </View>
      <AppText variant="subtitle">{formatDuration(averageDurationMs)}</AppText>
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
      {paces.map(pace => (
        <SectionPaceRow key={pace.section} {...pace} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
