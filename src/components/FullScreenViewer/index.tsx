import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { TopBar } from '../TopBar';

interface FullScreenViewerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenViewer({
  title,
  onClose,
  children,
}: FullScreenViewerProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Screen isPlain>
        <TopBar
          title={title}
          leading={null}
          trailing={
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          }
        />
        <ScreenScrollView>{children}</ScreenScrollView>
      </Screen>
    </Modal>
  );
}
