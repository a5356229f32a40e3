import { findResumableSession } from '../../../src/domain/testSession';
import {
  ApiError,
  ApiUnreachableError,
} from '../../../src/services/api/apiErrors';
import { DisposedError } from '../../../src/services/DisposedError';
import { FakeServer } from '../../fake-api/FakeServer';
import {
  buildContent,
  buildMultiBlankQuestion,
  buildMultiSelectQuestion,
  buildQuestion,
} from '../contentBuilders';
import { AnswerModel } from './AnswerModel';
import type { Action, UserAction } from './scenario';
import { InjectedStorageError, SimulatedDevice } from './SimulatedDevice';

const HOUR_MS = 3_600_000;
const DEFAULT_QUESTION_COUNT = 4;

/** Each account uses subjects of its own, so a question id identifies the owner of any record. */
function buildAccount(name: string) {
  const subjectIds = [`${name}-verbal`, `${name}-quantitative`];
  return {
    credentials: { email: `${name}@example.com`, password: 'test-password' },
    subjectIds,
    questions: subjectIds.flatMap(subjectId => [
      buildQuestion({ subjectId }),
      buildMultiSelectQuestion({ subjectId }),
      buildMultiBlankQuestion({ subjectId }),
    ]),
  };
}

export const ACCOUNTS = [
  buildAccount('first'),
  buildAccount('second'),
] as const;

/** The failures that a screen reports: a fault, a sign-out, or a session deleted by a reset. */
function isExpectedError(error: Error): boolean {
  const errorClasses = [
    ApiError,
    ApiUnreachableError,
    InjectedStorageError,
    DisposedError,
  ];
  return (
    errorClasses.some(errorClass => error instanceof errorClass) ||
    error.message.startsWith('No record has id')
  );
}

/** Two devices and two accounts on one fake server. */
export class Simulation {
  readonly server = new FakeServer(
    buildContent({ questions: ACCOUNTS.flatMap(account => account.questions) }),
  );
  readonly model = new AnswerModel();
  readonly unexpectedErrors: Error[] = [];
  readonly devices: [SimulatedDevice, SimulatedDevice];

  constructor(storageLatencyMs: number) {
    ACCOUNTS.forEach(account =>
      this.server.accounts.register(account.credentials),
    );
    this.devices = [
      new SimulatedDevice(this.server, storageLatencyMs),
      new SimulatedDevice(this.server, storageLatencyMs),
    ];
  }

  /** Does not wait for the action, which a crash can leave pending forever. */
  startAction(device: SimulatedDevice, action: Action): void {
    this.performAction(device, action).catch((error: Error) => {
      if (!isExpectedError(error)) {
        this.unexpectedErrors.push(error);
      }
    });
  }

  private async performAction(
    device: SimulatedDevice,
    action: Action,
  ): Promise<void> {
    await (device.isRunning ? device.stores.start() : device.startProcess());
    switch (action.type) {
      case 'switchAccount':
        device.accountIndex = action.accountIndex;
        return this.ensureSignedIn(device);
      case 'enterForeground':
        return device.dependencies.foregroundMonitor.emit(true);
      case 'setOffline':
        return device.setOffline(action.isOffline);
      case 'queueRequestFaults':
        device.requestFaults = [...action.faults];
        return;
      case 'expireTokens':
        this.server.accounts.accessTokens.clear();
        if (action.includesRefreshTokens) {
          this.server.accounts.refreshTokens.clear();
        }
        return;
      case 'crashAfterWrites':
        return device.crashAfterWrites(action.writeCount);
      case 'failWrite':
        device.writeCountUntilFailure = action.writeCount;
        return;
      case 'shiftClock':
        return jest.setSystemTime(Date.now() + action.hourCount * HOUR_MS);
      case 'restart':
        return device.startProcess();
      case 'reinstall':
        this.model.recordUninstall(device.listQueuedAnswers());
        device.uninstall(action.keepsKeychain);
        return device.startProcess();
      default:
        return this.isSignedIn(device)
          ? this.performUserAction(device, action)
          : this.ensureSignedIn(device);
    }
  }

  private async performUserAction(
    device: SimulatedDevice,
    action: UserAction,
  ): Promise<void> {
    // The screens offer none of these actions before the first download.
    if (!device.content.hasContent) {
      return;
    }
    const { subjectIds, questions } = ACCOUNTS[device.accountIndex];
    switch (action.type) {
      case 'startTest':
        await device.progress.startTest(
          { subjectIds, mode: 'adaptive' },
          action.questionCount,
        );
        return;
      case 'answer': {
        const session = findResumableSession(device.progress.sessions);
        return session
          ? this.model.submitAnswer(device, session, action.correct)
          : this.performUserAction(device, {
              type: 'startTest',
              questionCount: DEFAULT_QUESTION_COUNT,
            });
      }
      case 'setFavourite':
        return device.favourites.setFavourite(
          questions[action.questionIndex]!.id,
          action.favourite,
        );
      case 'reset':
        return this.model.resetHistory(device, action.keepFavourites);
    }
  }

  private isSignedIn(device: SimulatedDevice): boolean {
    return (
      device.auth.account?.email ===
      ACCOUNTS[device.accountIndex].credentials.email
    );
  }

  private async ensureSignedIn(device: SimulatedDevice): Promise<void> {
    if (!this.isSignedIn(device)) {
      const { signOut, signIn } = device.auth;
      await signOut();
      await signIn(ACCOUNTS[device.accountIndex].credentials);
    }
  }
}
