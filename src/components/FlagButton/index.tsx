import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/useDependencies';
import { useSave } from '../../hooks/useSave';
import { useFavouritesStore } from '../../hooks/useStores';
import { IconButton } from '../IconButton';

export function FlagButton({
  questionId,
}: {
  questionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useDependencies();
  const saveChange = useSave();
  const isFavourite = useFavouritesStore(state =>
    state.favouriteIds.has(questionId),
  );
  const setFavourite = useFavouritesStore(state => state.setFavourite);

  return (
    <IconButton
      role="switch"
      aria-checked={isFavourite}
      icon={Flag}
      label={t('question.flag')}
      isActive={isFavourite}
      onPress={() => {
        playHaptic('selection');
        saveChange(() => setFavourite(questionId, !isFavourite));
      }}
    />
  );
}
