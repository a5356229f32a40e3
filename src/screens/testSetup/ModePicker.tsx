import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import type { OrderMode } from '../../domain/progressTypes';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const MODE_OPTIONS = [
  { mode: 'seenLeast', icon: EyeOff },
  { mode: 'missedMost', icon: Target },
  { mode: 'favourites', icon: Flag },
  { mode: 'adaptive', icon: Sparkles },
] as const;

interface ModePickerProps {
  value: OrderMode;
  onChange: (mode: OrderMode) => void;
}

export function ModePicker({ value, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label={t('setup.mode')}>
      <Columns minColumnWidth={135}>
        {MODE_OPTIONS.map(({ mode, icon }) => (
          <Card
            key={mode}
            role="radio"
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            style={[styles.option, mode === value && styles.selected]}
          >
            <View style={styles.name}>
              {!isNarrow && <Icon icon={icon} size={17} />}
              <AppText variant="label" style={styles.nameText}>
                {t(`modes.${mode}.name`)}
              </AppText>
            </View>
            <AppText variant="caption" color="textMuted">
              {t(`modes.${mode}.description`)}
            </AppText>
          </Card>
        ))}
      </Columns>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: { flexGrow: 1, gap: 4, padding: 12, borderRadius: radii.control },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentSoft },
  name: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  nameText: { flex: 1, fontSize: 14 },
}));
