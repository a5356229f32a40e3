import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Subject } from '../../domain/contentTypes';
import type { ProgressStats, SubjectStat } from '../../domain/progressTypes';
import { AccuracyBar } from '../AccuracyBar';

interface SubjectBarsProps {
  subjects: readonly Subject[];
  stats: ProgressStats;
  formatDetail: (stat: SubjectStat) => string;
}

/** One accuracy bar a subject. Each opens that subject's breakdown. */
export function SubjectBars({
  subjects,
  stats,
  formatDetail,
}: SubjectBarsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      {subjects.map(({ id, name }) => {
        const stat = stats.subjectStats.get(id);
        return (
          <AccuracyBar
            key={id}
            label={name}
            score={stat}
            detail={stat && formatDetail(stat)}
            onPress={() => navigation.navigate('Subject', { subjectId: id })}
          />
        );
      })}
    </View>
  );
}
