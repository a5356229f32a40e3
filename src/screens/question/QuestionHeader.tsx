import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FlagButton } from '../../components/FlagButton';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { TopBarRow } from '../../components/TopBar';
import type { TestItem } from '../../domain/progressTypes';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

export function QuestionHeader({
  item,
  itemCount,
}: {
  item: TestItem;
  itemCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = { current: item.position + 1, total: itemCount };

  return (
    <TopBarRow>
      <IconButton
        icon={X}
        label={t('question.leave')}
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
      <View style={styles.progress}>
        <AppText
          aria-label={t('question.progress', progress)}
          variant="label"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('common.fraction', progress)}
        </AppText>
        <ProgressBar progress={progress.current / itemCount} />
      </View>
      <FlagButton questionId={item.questionId} />
    </TopBarRow>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: 6 } });
