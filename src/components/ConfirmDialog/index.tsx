import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapLock } from '../../hooks/useDoubleTapLock';
import { GUTTER, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { IconTile } from '../IconTile';

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isLocked = useDoubleTapLock();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View
        style={[
          styles.backdrop,
          {
            paddingTop: insets.top + GUTTER,
            paddingBottom: insets.bottom + GUTTER,
          },
        ]}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <View style={styles.summary}>
              <IconTile icon={icon} isDestructive={isDestructive} isLarge />
              <AppText role="heading" variant="subtitle" align="center">
                {title}
              </AppText>
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            </View>
            {children}
            <Columns minColumnWidth={100}>
              <Button
                variant="secondary"
                label={t('common.cancel')}
                onPress={onCancel}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLocked={isLocked}
                onPress={onConfirm}
              />
            </Columns>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.card,
  },
  content: { gap: GUTTER, padding: 22 },
  summary: { alignItems: 'center', gap: 10 },
}));
