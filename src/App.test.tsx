import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { expectLoggedError } from '../dev/testing/consoleGuard';
import { buildQuestion } from '../dev/testing/contentBuilders';
import { countServerAnswers } from '../dev/testing/deviceActions';
import { deferResults, failCalls } from '../dev/testing/interceptors';
import { renderApp } from '../dev/testing/renderApp';
import {
  flushUpdates,
  pressButton,
  setOffline,
} from '../dev/testing/screenActions';
import {
  openHome,
  openTest,
  pressNext,
  setUpFixture,
  submitChoice,
} from '../dev/testing/screenFixtures';
import { getButton, getHeading } from '../dev/testing/screenQueries';

it('runs as the platform of its Jest project', () => {
  expect(Platform.OS).toBe(global.EXPECTED_PLATFORM);
});

it('keeps the launch screen until storage has loaded', async () => {
  const { device } = await setUpFixture();
  const { interceptor, release } = deferResults('getMany');
  device.storageInterceptor = interceptor;
  await renderApp(device);
  expect(BootSplash.hide).not.toHaveBeenCalled();

  release();
  await flushUpdates();

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

describe('while offline', () => {
  it('shows the banner until the device reconnects', async () => {
    const { device } = await openHome();
    await setOffline(device, true);
    expect(screen.getByRole('status')).toHaveTextContent('You’re offline');

    await setOffline(device, false);

    expect(screen.queryByRole('status')).toBeNull();
  });

  it('completes a test, and uploads it after reconnecting', async () => {
    const { api, device } = await openHome();
    await setOffline(device, true);

    await pressButton('New test');
    await pressButton('Start');
    await submitChoice('Choice a');
    await pressNext();
    expect(getHeading('1 of 1')).toBeOnTheScreen();
    await setOffline(device, false);

    expect(await countServerAnswers(api)).toBe(1);
  });
});

// React logs each error that a boundary catches.
describe('the error boundary', () => {
  async function launchWithUnreadableStorage() {
    const { device } = await setUpFixture();
    device.storageInterceptor = failCalls(
      'getMany',
      new Error('Read failed'),
      1,
    );
    await expectLoggedError(/Read failed/, () => renderApp(device));
  }

  it('replaces the launch screen when storage cannot be read', async () => {
    await launchWithUnreadableStorage();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(BootSplash.hide).toHaveBeenCalled();
  });

  it('reads storage again on Try again', async () => {
    await launchWithUnreadableStorage();

    await pressButton('Try again');

    expect(getButton('New test')).toBeOnTheScreen();
  });

  it('keeps the submitted answers after a render error', async () => {
    const figure = { svg: '<svg><g></svg>', altText: 'A malformed figure' };
    await openTest([buildQuestion(), buildQuestion({ figure })]);
    await submitChoice('Choice a');
    await expectLoggedError(/closing tag/, pressNext);

    await pressButton('Try again');

    expect(screen.getByLabelText('Answered 1')).toBeOnTheScreen();
  });
});
