import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AbandonTestDialog } from '../../components/AbandonTestDialog';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import {
  DEFAULT_QUESTION_COUNT,
  MAX_QUESTION_COUNT,
} from '../../domain/limits';
import { parseCount } from '../../domain/parseCount';
import { getQuestionPool } from '../../domain/questionPool';
import {
  useContentStore,
  useFavouritesStore,
  useProgressStore,
} from '../../hooks/useStores';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import type { ScreenProps } from '../../navigation/routes';
import { CountPicker } from './CountPicker';
import { describePool } from './describePool';
import { DifficultyPicker } from './DifficultyPicker';
import { ModePicker } from './ModePicker';
import { SubjectPicker, type SubjectSelection } from './SubjectPicker';

export function TestSetupScreen({
  route,
}: ScreenProps<'TestSetup'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const catalog = useContentStore(state => state.catalog);
  const stats = useProgressStore(state => state.stats);
  const startTest = useProgressStore(state => state.startTest);
  const favouriteIds = useFavouritesStore(state => state.favouriteIds);
  const { launchTest, abandonPrompt } = useTestLauncher('replace');

  const preset = route.params ?? {};
  const [selection, setSelection] = useState<SubjectSelection>(
    preset.subjectIds ?? 'all',
  );
  const [topic, setTopic] = useState(preset.topic);
  const [mode, setMode] = useState(preset.mode ?? 'seenLeast');
  const [difficultyBand, setDifficultyBand] = useState(preset.difficultyBand);
  const [countText, setCountText] = useState(String(DEFAULT_QUESTION_COUNT));

  const subjectIds =
    selection === 'all'
      ? catalog.activeSubjects.map(subject => subject.id)
      : selection;
  const criteria = { subjectIds, mode, topic, difficultyBand };
  const count = parseCount(countText, MAX_QUESTION_COUNT);
  const poolSize = getQuestionPool(criteria, {
    catalog,
    stats,
    favouriteIds,
  }).length;
  const { canStart, message } = describePool(criteria, poolSize, count);

  return (
    <Screen>
      <TopBar title={t('setup.title')} />
      <FormScrollView>
        {topic !== undefined && (
          <Callout
            isOnGradient
            icon={Crosshair}
            message={t('setup.topic', { topic })}
            action={
              <TextButton
                label={t('common.clear')}
                onPress={() => setTopic(undefined)}
              />
            }
          />
        )}
        <CountPicker text={countText} count={count} onChange={setCountText} />
        <ModePicker value={mode} onChange={setMode} />
        {topic === undefined && (
          <SubjectPicker
            subjects={catalog.activeSubjects}
            selection={selection}
            onChange={setSelection}
          />
        )}
        <DifficultyPicker value={difficultyBand} onChange={setDifficultyBand} />
      </FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar>
          <AppText
            accessibilityLiveRegion="polite"
            variant="caption"
            color={canStart ? 'textMuted' : 'danger'}
            align="center"
          >
            {message}
          </AppText>
          <Button
            label={t('setup.start')}
            isDisabled={!canStart}
            onPress={() =>
              count !== null && launchTest(() => startTest(criteria, count))
            }
          />
        </ActionBar>
      </KeyboardStickyView>
      <AbandonTestDialog prompt={abandonPrompt} />
    </Screen>
  );
}
