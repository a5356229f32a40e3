import { expect, type Page } from '@playwright/test';
import { pickChoices } from '../../dev/testing/pickChoices';
import type { Question } from '../../src/domain/contentTypes';
import { getChoice, identifyQuestion } from './displayedQuestion';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getRow,
  getTextbox,
  getVisibleText,
} from './locators';
import type { QuestionBank } from './QuestionBank';

/** Each omitted option keeps the default of Test setup. */
interface TestOptions {
  subject?: string;
  mode?: string;
  count?: number;
}

export type Outcome = 'correct' | 'incorrect';

/** Opens Test setup from Home and fills it in. */
export async function configureTest(
  page: Page,
  { subject, mode, count }: TestOptions,
): Promise<void> {
  await getButton(page, 'New test').click();
  if (count !== undefined) {
    await getTextbox(page, 'Number of questions').fill(String(count));
  }
  if (mode !== undefined) {
    await getRadio(page, new RegExp(`^${mode}`)).click();
  }
  if (subject !== undefined) {
    await getCheckbox(page, subject).click();
  }
}

export async function startTest(
  page: Page,
  options: TestOptions,
): Promise<void> {
  await configureTest(page, options);
  await getButton(page, 'Start').click();
}

export async function resumeTest(page: Page): Promise<void> {
  await getRow(page, 'Resume test').click();
}

/** Opens the Results of the newest past test from Home. */
export async function openLatestResults(page: Page): Promise<void> {
  await getRow(page, 'Past tests').click();
  await expect(getHeading(page, 'Past tests')).toBeVisible();
  await getRow(page, /^\d+ of \d+$/)
    .first()
    .click();
}

export async function expectProgress(
  page: Page,
  questionNumber: number,
  questionCount: number,
): Promise<void> {
  await expect(
    getVisibleText(page, `${questionNumber} / ${questionCount}`),
  ).toBeVisible();
}

export async function selectChoices(
  page: Page,
  question: Question,
  outcome: Outcome,
): Promise<void> {
  for (const choiceId of pickChoices(question, outcome === 'correct')) {
    await getChoice(page, question, choiceId).click();
  }
}

export async function submitSelection(page: Page): Promise<void> {
  await getButton(page, 'Submit').click();
  await expect(getHeading(page, 'Explanation')).toBeVisible();
}

export async function submitAnswer(
  page: Page,
  question: Question,
  outcome: Outcome,
): Promise<void> {
  await selectChoices(page, question, outcome);
  await submitSelection(page);
}

/** Moves to the next question, or from the last one to Results. */
export async function pressNext(page: Page): Promise<void> {
  await getButton(page, /^(Next|See results)$/).click();
  await expect(getHeading(page, 'Explanation')).toBeHidden();
}

/** Answers a whole test that has one question per outcome, and returns its questions in order. */
export async function completeTest(
  page: Page,
  bank: QuestionBank,
  outcomes: Outcome[],
): Promise<Question[]> {
  const questions: Question[] = [];
  for (const [index, outcome] of outcomes.entries()) {
    await expectProgress(page, index + 1, outcomes.length);
    const question = await identifyQuestion(page, bank);
    await submitAnswer(page, question, outcome);
    await pressNext(page);
    questions.push(question);
  }
  return questions;
}

export function repeatOutcome(outcome: Outcome, count: number): Outcome[] {
  return Array<Outcome>(count).fill(outcome);
}

export function toIdSet(questions: Question[]): Set<string> {
  return new Set(questions.map(question => question.id));
}
