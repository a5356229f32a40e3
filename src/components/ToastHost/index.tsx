import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useNoticeToasts } from '../../hooks/useNoticeToasts';
import { useAuthStore } from '../../hooks/useStores';
import {
  CARD_GAP,
  GUTTER,
  MAX_CONTENT_WIDTH,
  radii,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import type { ToastAction, ToastKind } from '../../utils/toast';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';

const ICONS = {
  success: { icon: CircleCheck, color: 'accent' },
  error: { icon: CircleAlert, color: 'onSummaryCardDanger' },
  info: { icon: Info, color: 'accent' },
} as const;

interface ToastMessageProps extends ToastConfigParams<{
  action?: ToastAction;
}> {
  kind: ToastKind;
}

function ToastMessage({
  kind,
  text1,
  isVisible,
  props: { action },
}: ToastMessageProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View role="alert" style={styles.toast}>
        <Icon {...ICONS[kind]} />
        <AppText
          variant="smallLabel"
          color="onSummaryCard"
          style={styles.message}
        >
          {text1}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="accent"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastMessage kind="success" {...params} />,
  error: params => <ToastMessage kind="error" {...params} />,
  info: params => <ToastMessage kind="info" {...params} />,
};

/** Shows toasts above the signed-in screens' tab bar and action bars, so that they cover no main action. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAuthStore(state => state.account !== null);
  useNoticeToasts();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.host,
        isSignedIn && styles.aboveBars,
      ]}
    >
      <Toast
        config={toastConfig}
        topOffset={insets.top + CARD_GAP}
        bottomOffset={insets.bottom + CARD_GAP}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: { pointerEvents: 'box-none' },
  aboveBars: { bottom: TAB_BAR_HEIGHT + 8 },
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.summaryTrack,
    backgroundColor: colors.summaryCard,
  },
  message: { flex: 1, paddingVertical: GUTTER },
}));
