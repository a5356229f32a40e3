import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { TestSession } from '../domain/progressTypes';
import { findResumableSession } from '../domain/testSession';
import { useSave } from './useSave';
import { useUserStores } from './useStores';

type SessionFactory = () => Promise<TestSession>;

export interface TestLauncher {
  launchTest: (createSession: SessionFactory) => void;
  /** Set while the user decides whether to abandon the test in progress. */
  abandonPrompt: {
    session: TestSession;
    confirm: () => void;
    cancel: () => void;
  } | null;
}

/** Starts a test and opens it, asking first when another test is in progress. */
export function useTestLauncher(stackAction: 'push' | 'replace'): TestLauncher {
  const navigation = useNavigation();
  const { progressStore } = useUserStores();
  const saveChange = useSave();
  const isStarting = useRef(false);
  const [abandonPrompt, setAbandonPrompt] =
    useState<TestLauncher['abandonPrompt']>(null);

  async function startTest(createSession: SessionFactory): Promise<void> {
    if (isStarting.current) {
      return;
    }
    isStarting.current = true;
    setAbandonPrompt(null);
    await saveChange(async () => {
      const session = await createSession();
      // If the user left during the write, the action would replace another screen.
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions[stackAction]('Question', { sessionId: session.id }),
        );
      }
    });
    isStarting.current = false;
  }

  function launchTest(createSession: SessionFactory): void {
    // The second tap of a double tap can arrive during the transition to the new test.
    if (!navigation.isFocused()) {
      return;
    }
    const session = findResumableSession(progressStore.getState().sessions);
    if (session) {
      setAbandonPrompt({
        session,
        confirm: () => startTest(createSession),
        cancel: () => setAbandonPrompt(null),
      });
    } else {
      startTest(createSession);
    }
  }

  return { launchTest, abandonPrompt };
}
