import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Tip } from '../../domain/contentTypes';
import { formatReadingTime } from '../../utils/formatting';
import { ListRow } from '../ListRow';
import { getTipIcon } from './tipIcons';

export const TipRow = memo(function TipRowContent({ tip }: { tip: Tip }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={getTipIcon(tip)}
      title={tip.title}
      subtitle={formatReadingTime(tip.body)}
      onPress={() => navigation.navigate('Tip', { tipId: tip.id })}
    />
  );
});
