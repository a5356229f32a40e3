import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TestSession } from '../domain/progressTypes';
import { showToast } from '../utils/toast';
import { useProgressStore } from './useStores';

/** The session that a screen shows. If a reset on another device deletes it, the screen closes and says why. */
export function useOpenSession(sessionId: string): TestSession | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useProgressStore(state => state.sessions.get(sessionId));
  const isDeleted = session === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        showToast('info', t('question.testDeleted'));
        navigation.dispatch(StackActions.popToTop());
      }
    }, [isDeleted, navigation, t]),
  );
  return session;
}
