import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildQuestion, buildTip } from '../../../dev/testing/contentBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  emitEvent,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  openHome,
  setUpDeviceWithFailingRequest,
  setUpFixture,
} from '../../../dev/testing/screenFixtures';
import { getButton, getHeading } from '../../../dev/testing/screenQueries';
import { darkColors, lightColors } from '../../theme/colors';

describe('the list', () => {
  const tips = [
    buildTip({ category: 'Pacing', title: 'Always guess' }),
    buildTip({
      category: 'Quantitative',
      title: 'Work backwards',
      subjectId: 'algebra',
      sortOrder: 1,
    }),
  ];

  it('groups the tips by category', async () => {
    await openHome({ tips });

    await pressControl('tab', 'Tips');

    expect(getHeading('Pacing')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(
      /Pacing\s*Always guess.*Quantitative\s*Work backwards/,
    );
  });

  it('suggests a tip for the weakest subject', async () => {
    const questions = [buildQuestion()];
    await openHome({
      questions,
      tips,
      sessions: [buildAnsweredSession(questions, { correct: false })],
    });

    await pressControl('tab', 'Tips');

    expect(getButton('For your weakest subject')).toHaveTextContent(
      /Work backwards/,
    );
  });

  it('asks for a connection when nothing is downloaded', async () => {
    await renderApp(await setUpDeviceWithFailingRequest('getContent'));

    await pressControl('tab', 'Tips');

    expect(getHeading('Connect once to download tips')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  const TITLE = 'Always guess';

  async function openArticle(body, appearance = 'light') {
    const { device } = await setUpFixture({
      tips: [buildTip({ title: TITLE, body })],
    });
    await device.stores.deviceSettingsStore
      .getState()
      .updateSettings({ appearance });
    await renderApp(device);
    await pressControl('tab', 'Tips');
    await pressButton('Start here');
  }

  function getWebView() {
    return screen.getByLabelText(TITLE);
  }

  function getHtml() {
    return getWebView().props.source.html;
  }

  it('has formatted text and typeset math', async () => {
    await openArticle('**Square** it: \\(x^2\\)');

    expect(getHtml()).toMatch(/<strong>Square<\/strong> it: <span [^>]*><svg/);
  });

  it.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('uses the %s theme', async (appearance, colors) => {
    await openArticle('The body', appearance);

    expect(getHtml()).toContain(`background: ${colors.background}`);
    expect(getHtml()).toContain(`color: ${colors.text}`);
  });

  it('shows a script tag as typed, with scripts disabled', async () => {
    await openArticle('<script>alert(1)</script>');

    expect(getHtml()).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(getWebView()).toHaveProp('javaScriptEnabled', false);
  });

  it('loads nothing remote', async () => {
    const url = 'https://remote.invalid/image.png';

    await openArticle(`![image](${url}) [link](${url}) <img src="${url}">`);

    expect(getHtml()).not.toMatch(/<(img|a) /);
    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
      false,
    );
  });

  it('returns in a new WebView after its process ends', async () => {
    await openArticle('The body');
    const terminatedWebView = getWebView();

    await emitEvent(
      terminatedWebView,
      Platform.select({
        android: 'renderProcessGone',
        ios: 'contentProcessDidTerminate',
      }),
    );

    expect(terminatedWebView).not.toBeOnTheScreen();
    expect(getHtml()).toContain('The body');
  });
});
