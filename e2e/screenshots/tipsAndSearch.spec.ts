import { signIn } from '../support/authActions';
import {
  getButton,
  getHeading,
  getRadio,
  getRow,
  getTab,
} from '../support/locators';
import { DEMO_CREDENTIALS, test } from './fixtures';

test.beforeEach(({ page }) => signIn(page, DEMO_CREDENTIALS));

test('tips', async ({ page, captureState }) => {
  await getTab(page, 'Tips').click();
  await captureState('tips', getRow(page, 'For your weakest subject'));

  await getRow(page, /^\d+\smin\sread$/)
    .first()
    .click();
  await captureState(
    'tips-article',
    page.frameLocator('iframe').getByRole('heading', { level: 1 }),
  );
});

test('article with math', async ({ page, bank, captureState }) => {
  const { title } = bank.catalog.activeTips.find(tip =>
    tip.body.includes('\\frac'),
  )!;
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(title);
  await getRow(page, title).click();
  await captureState(
    'tips-article-math',
    page.frameLocator('iframe').locator('svg').last(),
    { scrollTo: 'end' },
  );
});

test('search', async ({ page, captureState }) => {
  await getButton(page, 'Search').click();
  await captureState('search-empty', getHeading(page, 'Search the whole bank'));

  await page.getByRole('searchbox').fill('remainder');
  await captureState('search-results', getRadio(page, /^All [1-9]/));

  await page.getByRole('searchbox').fill('qzxv');
  await captureState('search-no-results', getHeading(page, 'Nothing found'));
});
