import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { buildQuestions } from '../../../dev/testing/contentBuilders';
import { answerQuestions } from '../../../dev/testing/deviceActions';
import { deferResults } from '../../../dev/testing/interceptors';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  emitEvent,
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
  pressDialogButton,
  waitForDoubleTapLock,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  failNextSave,
  openHome,
  SAVE_FAILED_MESSAGE,
  setUpFixture,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  queryButton,
  queryHeading,
} from '../../../dev/testing/screenQueries';
import { darkColors } from '../../theme/colors';

const questions = buildQuestions(2);
const history = {
  questions,
  sessions: [buildAnsweredSession(questions)],
  favourites: questions,
};

async function openSettings() {
  const fixture = await openHome(history);
  await pressButton('Settings');
  return fixture;
}

async function openSettingsWithPendingAnswers() {
  const fixture = await setUpFixture({ questions });
  fixture.server.isOffline = true;
  await answerQuestions(fixture.device, 2);
  await renderApp(fixture.device);
  await pressButton('Settings');
  return fixture;
}

describe('the backup status', () => {
  it('counts the pending answers', async () => {
    const { credentials } = await openSettingsWithPendingAnswers();

    expect(getButton(credentials.email)).toHaveTextContent(/2 answers waiting/);
  });

  it('follows a backup from its start to its end', async () => {
    const { credentials, device, server } =
      await openSettingsWithPendingAnswers();
    const { interceptor, release } = deferResults('postAnswers');
    device.apiInterceptor = interceptor;
    server.isOffline = false;

    await pressButton(credentials.email);
    expect(screen.getByText('Backing up…')).toBeOnTheScreen();
    release();
    await flushUpdates();

    expect(screen.getByText('All answers are backed up')).toBeOnTheScreen();
  });
});

describe('Sync content now', () => {
  it('shows that it is running', async () => {
    const { server } = await openSettings();
    server.delayMs = 5000;

    await pressButton('Sync content now');

    expect(getButton('Sync content now')).toHaveTextContent(/Checking/);
  });

  it('succeeds while the network monitor wrongly reports offline', async () => {
    const { device } = await setUpFixture();
    device.dependencies.networkMonitor.emit(false);
    await renderApp(device);
    await pressButton('Settings');

    await pressButton('Sync content now');

    expect(screen.getByText(/are up to date/)).toBeOnTheScreen();
  });

  it('shows a failure in a toast and in its row', async () => {
    const { server } = await openSettings();
    server.isOffline = true;

    await pressButton('Sync content now');

    expect(screen.getByText(/^Couldn’t check for new/)).toBeOnTheScreen();
    expect(getButton('Sync content now')).toHaveTextContent(/Sync failed/);
  });
});

it('applies the dark appearance to the text and the status bar', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(getHeading('Settings')).toHaveStyle({ color: darkColors.text });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

it('shows the privacy text and the trademark notice under About', async () => {
  await openSettings();

  await pressButton(/About and privacy/);

  expect(getHeading('Your privacy')).toBeOnTheScreen();
  expect(screen.getByText(/ETS does not endorse Quartile/)).toBeOnTheScreen();
});

describe('signing out', () => {
  it('returns to the first screen after confirmation', async () => {
    await openSettings();
    await pressButton('Sign out');

    await pressDialogButton('Sign out?', 'Sign out');

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  it('warns about work that is not backed up', async () => {
    await openSettingsWithPendingAnswers();

    await pressButton('Sign out');

    expect(screen.getByText(/isn’t backed up yet/)).toBeOnTheScreen();
  });
});

describe('resetting the history', () => {
  async function openResetDialog() {
    const fixture = await openSettings();
    await pressButton('Reset my history');
    await waitForDoubleTapLock();
    return fixture;
  }

  it('is not confirmed by the second tap of a double tap', async () => {
    await openSettings();

    await pressButton('Reset my history');
    await pressButton('Reset');

    expect(screen.getByText(/deletes your 2 answers/)).toBeOnTheScreen();
  });

  it('deletes the answers and keeps the favourites by default', async () => {
    await openResetDialog();

    await pressButton('Reset');
    await navigateBack();

    expect(screen.getByText(/^0 answered/)).toBeOnTheScreen();
    expect(getButton('Favourites')).toHaveTextContent(/2 flagged/);
  });

  it('also deletes the favourites when ticked', async () => {
    await openResetDialog();
    await pressControl('checkbox', 'Also delete my favourites');

    await pressButton('Reset');
    await navigateBack();

    expect(getButton('Favourites')).toHaveTextContent(/0 flagged/);
  });

  it('keeps the history when the system closes the dialog', async () => {
    await openResetDialog();

    await emitEvent(getHeading('Reset your history?'), 'requestClose');
    expect(queryButton('Reset')).toBeNull();
    await navigateBack();

    expect(screen.getByLabelText('Answered 2')).toBeOnTheScreen();
  });

  it('keeps the history after a failed save', async () => {
    const { device } = await openResetDialog();
    failNextSave(device);

    await pressButton('Reset');
    await navigateBack();

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Answered 2')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('signs out and removes the account from the server', async () => {
    const { server } = await openSettings();
    await pressButton('Delete account');

    await waitForDoubleTapLock();
    await pressButton('Delete');

    expect(getButton('Create account')).toBeOnTheScreen();
    expect(server.accounts.users.size).toBe(0);
  });

  it('keeps the account after Cancel', async () => {
    const { server } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Cancel');

    expect(queryHeading('Delete your account?')).toBeNull();
    expect(server.accounts.users.size).toBe(1);
  });
});
