import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildChoice,
  buildPassage,
  buildQuestion,
} from '../../../dev/testing/contentBuilders';
import {
  emitLayout,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { openTest, submitChoice } from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  listHostElements,
  listNonFiniteProps,
  listSvgTexts,
} from '../../../dev/testing/screenQueries';

function buildChoices(texts) {
  return texts.map((text, index) => buildChoice({ id: 'abcdef'[index], text }));
}

function buildChart(type, values) {
  return {
    type,
    title: 'Sales',
    unit: 'Units',
    categories: values.map((_, index) => `Q${index + 1}`),
    series: [{ name: 'Shop', values }],
  };
}

/** Returns the nearest native scroll view around `element`, or null. */
function findScrollView(element) {
  return element.type === 'RCTScrollView'
    ? element
    : element.parent && findScrollView(element.parent);
}

describe('text', () => {
  it('shows dollar signs and the spaces between them', async () => {
    const stem = 'A pen costs $3 and a pad costs $5.';

    await openTest([buildQuestion({ stem })]);

    expect(screen.getByText(stem)).toBeOnTheScreen();
  });

  it('shows choices that resemble Markdown or HTML as typed', async () => {
    const texts = ['> 5', '- 3', '2*3*4', 'a<b and c>d'];

    await openTest([buildQuestion({ choices: buildChoices(texts) })]);

    texts.forEach(text => expect(getRadio(text)).toHaveTextContent(text));
  });

  it('shows a table that scrolls sideways', async () => {
    await openTest([
      buildQuestion({
        stem: '| Year | Sales |\n| --- | --- |\n| 2020 | 1,200 |',
      }),
    ]);

    expect(screen.getByText('Sales')).toBeOnTheScreen();
    expect(findScrollView(screen.getByText('1,200'))).toHaveProp(
      'horizontal',
      true,
    );
  });

  it('shows the quantities of a comparison in order', async () => {
    const comparison = { quantityA: 'The mean', quantityB: 'The median' };

    await openTest([buildQuestion({ comparison })]);

    expect(screen.root).toHaveTextContent(
      /Quantity A\s*The mean\s*Quantity B\s*The median/,
    );
  });
});

describe('math', () => {
  it('is drawn with spoken text and no raw TeX', async () => {
    await openTest([buildQuestion({ stem: 'Find \\(\\sqrt{x}\\).' })]);

    const stem = screen.getByLabelText(/^Find .*square root of x/);
    expect(listHostElements('RNSVGPath', stem)).not.toHaveLength(0);
    expect(screen.queryByText(/\\|sqrt/)).toBeNull();
  });

  it('scrolls sideways when it is wide', async () => {
    await openTest([
      buildQuestion({ stem: '\\[1+2+3+4+5+6+7+8+9+10+11+12\\]' }),
    ]);

    const [scrollView] = listHostElements(
      'RCTScrollView',
      screen.getByRole('img', { name: /12$/ }),
    );
    expect(scrollView).toHaveProp('horizontal', true);
  });

  it.each([
    { width: 200, expectedHintCount: 1 },
    { width: 600, expectedHintCount: 0 },
  ])(
    'shows $expectedHintCount swipe hints in a width of $width',
    async ({ width, expectedHintCount }) => {
      await openTest([
        buildQuestion({ stem: '\\[1+2+3+4+5+6+7+8+9+10+11+12\\]' }),
      ]);
      const [scrollView] = listHostElements(
        'RCTScrollView',
        screen.getByRole('img', { name: /12$/ }),
      );

      fireEvent(scrollView!, 'layout', { nativeEvent: { layout: { width } } });

      expect(screen.queryAllByText('Swipe to see it all')).toHaveLength(
        expectedHintCount,
      );
    },
  );
});

describe('a passage', () => {
  const passage = buildPassage();

  function openPassageQuestion() {
    const question = buildQuestion({
      subjectId: 'reading',
      passageId: passage.id,
    });
    return openTest([question], { passages: [passage] });
  }

  it('scrolls apart from the choices, and stays mounted through Submit', async () => {
    await openPassageQuestion();
    const passageText = screen.getByText(passage.text);

    await submitChoice('Choice a');

    expect(passageText).toBeOnTheScreen();
    expect(findScrollView(passageText)).not.toContainElement(
      getRadio('Choice a'),
    );
  });

  it('collapses', async () => {
    await openPassageQuestion();

    await pressButton('Hide passage');

    expect(screen.queryByText(passage.text)).toBeNull();
    expect(getButton('Show passage')).toBeOnTheScreen();
  });

  it('opens full screen', async () => {
    await openPassageQuestion();

    await pressButton('Read passage full screen');

    const [modal] = listHostElements('Modal');
    expect(within(modal).getByText(passage.text)).toBeOnTheScreen();
  });
});

it('enlarges a figure on a press', async () => {
  const svg = '<svg viewBox="0 0 40 30"><path d="M0 0H40V30Z"/></svg>';
  await openTest([
    buildQuestion({ figure: { svg, altText: 'A right triangle' } }),
  ]);

  await pressButton('Figure: A right triangle');

  const [modal] = listHostElements('Modal');
  expect(getHeading('Figure')).toBeOnTheScreen();
  expect(
    listHostElements('RNSVGPath', modal).map(path => path.props.d),
  ).toContain('M0 0H40V30Z');
});

describe.each(['bar', 'line', 'circle'])('a %s chart', type => {
  it.each([
    [[80], 'Q1, 80'],
    [[0, 0], 'Q1, 0; Q2, 0'],
    [[100, 100, 100], 'Q1, 100; Q2, 100; Q3, 100'],
  ])(
    'draws %j with finite coordinates and spoken values',
    async (values, expectedText) => {
      await openTest([buildQuestion({ chart: buildChart(type, values) })]);

      await emitLayout();

      const chart = screen.getByRole('img', {
        name: `Sales. Units. Shop: ${expectedText}`,
      });
      expect(listNonFiniteProps(chart)).toEqual([]);
    },
  );
});

it('prints the value of each point of a line chart', async () => {
  await openTest([buildQuestion({ chart: buildChart('line', [1200, 37.5]) })]);

  await emitLayout();

  expect(listSvgTexts()).toEqual(expect.arrayContaining(['1,200', '37.5']));
});

describe('at 320 pt and 200% text', () => {
  const texts = [1, 2, 3, 4, 5, 6].map(
    number =>
      `Claim ${number} holds only if the survey’s respondents were representative of the whole town.`,
  );

  function openLongChoices() {
    Dimensions.set({
      window: { width: 320, height: 568, scale: 2, fontScale: 2 },
    });
    return openTest([buildQuestion({ choices: buildChoices(texts) })]);
  }

  it('shows six long choices whole, at full scale, in a vertical scroll view', async () => {
    await openLongChoices();

    for (const text of texts) {
      const choiceText = within(getRadio(text)).getByText(text);
      expect(choiceText).not.toHaveProp('numberOfLines');
      expect(choiceText.props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
      expect(findScrollView(choiceText)).not.toHaveProp('horizontal', true);
    }
  });

  it('keeps Submit outside the scroll view', async () => {
    await openLongChoices();

    await pressControl('radio', texts[5]);

    expect(getButton('Submit')).toBeEnabled();
    expect(findScrollView(getButton('Submit'))).toBeNull();
  });
});
