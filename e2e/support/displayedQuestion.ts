import { expect, type Locator, type Page } from '@playwright/test';
import type { Question } from '../../src/domain/contentTypes';
import {
  parseInlineText,
  parseRichText,
} from '../../src/domain/richText/parseRichText';
import { getSpokenText } from '../../src/domain/richText/plainText';
import { getFlagSwitch } from './locators';
import type { QuestionBank } from './QuestionBank';

export function toSpokenText(source: string): string {
  return getSpokenText(parseInlineText(source));
}

function listSpokenParagraphs(source: string): string[] {
  return parseRichText(source).flatMap(block => {
    switch (block.kind) {
      case 'paragraph':
        return getSpokenText(block.spans);
      case 'displayMath':
        return getSpokenText([{ kind: 'math', tex: block.tex }]);
      default:
        return [];
    }
  });
}

/** Returns what a screen reader would say for each visible element. */
function readSpokenTexts(page: Page): Promise<string[]> {
  return page
    .locator('div:visible')
    .evaluateAll(elements =>
      elements.map(element => element.ariaLabel ?? element.textContent),
    );
}

function isQuestionInTexts(
  { choices, stem, comparison }: Question,
  texts: Set<string>,
): boolean {
  const quantities = comparison
    ? [comparison.quantityA, comparison.quantityB]
    : [];
  return (
    choices.every(choice => texts.has(toSpokenText(choice.text))) &&
    quantities.every(quantity => texts.has(toSpokenText(quantity))) &&
    listSpokenParagraphs(stem).every(paragraph => texts.has(paragraph))
  );
}

/** Identifies the question on the Question or Review screen by its stem, quantities and choices. */
export async function identifyQuestion(
  page: Page,
  bank: QuestionBank,
): Promise<Question> {
  await expect(getFlagSwitch(page)).toBeVisible();
  const texts = new Set(await readSpokenTexts(page));
  const matches = bank.catalog.activeQuestions.filter(question =>
    isQuestionInTexts(question, texts),
  );
  expect(matches, 'questions that match the screen').toHaveLength(1);
  return matches[0]!;
}

export async function expectRationale(
  page: Page,
  question: Question,
): Promise<void> {
  await expect
    .poll(() => readSpokenTexts(page))
    .toEqual(
      expect.arrayContaining([
        'Explanation',
        ...listSpokenParagraphs(question.rationale),
      ]),
    );
}

/** `state` is the suffix of the choice's label, such as "correct answer" or "struck out". */
export function getChoice(
  page: Page,
  question: Question,
  choiceId: string,
  state?: string,
): Locator {
  const { text, blankIndex } = question.choices.find(
    choice => choice.id === choiceId,
  )!;
  return page
    .getByLabel(/^(Choices|Blank \(i+\))$/)
    .nth(blankIndex ?? 0)
    .getByRole(question.format === 'multiSelect' ? 'checkbox' : 'radio', {
      name: state ? `${toSpokenText(text)}, ${state}` : toSpokenText(text),
      exact: true,
    });
}
