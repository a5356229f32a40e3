import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Chip } from '../../components/Chip';
import { toggleItem } from '../../domain/collections';
import type { Subject } from '../../domain/contentTypes';

export type SubjectSelection = 'all' | string[];

interface CheckChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: ViewStyle;
}

function CheckChip(props: CheckChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      icon={props.isSelected ? Check : undefined}
      {...props}
    />
  );
}

interface SubjectPickerProps {
  subjects: readonly Subject[];
  selection: SubjectSelection;
  onChange: (selection: SubjectSelection) => void;
}

export function SubjectPicker({
  subjects,
  selection,
  onChange,
}: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const sections = [...new Set(subjects.map(subject => subject.section))];
  const isAllSelected = selection === 'all';
  const selectedIds = isAllSelected ? [] : selection;

  return (
    <Card style={styles.card}>
      <CardHeader title={t('common.subjects')}>
        <CheckChip
          label={t('common.all')}
          isSelected={isAllSelected}
          onPress={() => onChange(isAllSelected ? [] : 'all')}
        />
      </CardHeader>
      {sections.map(section => (
        <View key={section} style={styles.section}>
          <AppText variant="overline" color="textMuted">
            {t(`sections.${section}`)}
          </AppText>
          <View style={styles.chips}>
            {subjects
              .filter(subject => subject.section === section)
              .map(({ id, name }) => (
                <CheckChip
                  key={id}
                  label={name}
                  isSelected={selectedIds.includes(id)}
                  onPress={() => onChange(toggleItem(selectedIds, id))}
                  style={styles.chip}
                />
              ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12 },
  section: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
});
