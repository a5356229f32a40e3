import { createCatalog, type ContentRecords } from '../../src/domain/catalog';
import type {
  Catalog,
  Choice,
  Passage,
  Question,
  Subject,
  Tip,
} from '../../src/domain/contentTypes';

const UPDATED_AT = '2026-01-01T12:00:00.000Z';

let uuidCount = 0;

/** Returns ascending UUIDs, which are the same in each test run. */
export function buildUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function buildSubject(overrides: Partial<Subject> = {}): Subject {
  return {
    id: 'algebra',
    name: 'Algebra',
    section: 'quantitative',
    sortOrder: 0,
    active: true,
    ...overrides,
  };
}

export function buildChoice(overrides: Partial<Choice> = {}): Choice {
  const id = overrides.id ?? 'a';
  return {
    id,
    text: `Choice ${id}`,
    explanation: null,
    blankIndex: null,
    ...overrides,
  };
}

/** By default a singleChoice question with choices a to d, of which a is correct. */
export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: buildUuid(),
    subjectId: 'algebra',
    topic: 'Linear equations',
    format: 'singleChoice',
    stem: 'Which choice is correct?',
    choices: [
      buildChoice({ id: 'a' }),
      ...['b', 'c', 'd'].map(id =>
        buildChoice({ id, explanation: `Why ${id} is incorrect.` }),
      ),
    ],
    correctChoiceIds: ['a'],
    requiredChoiceCount: null,
    rationale: 'Why the correct choice is correct.',
    difficulty: 3,
    passageId: null,
    comparison: null,
    figure: null,
    chart: null,
    version: 1,
    retired: false,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** By default a and b are correct, and two picks are required. */
export function buildMultiSelectQuestion(
  overrides: Partial<Question> = {},
): Question {
  return buildQuestion({
    format: 'multiSelect',
    choices: ['a', 'b', 'c', 'd'].map(id => buildChoice({ id })),
    correctChoiceIds: ['a', 'b'],
    requiredChoiceCount: 2,
    ...overrides,
  });
}

/** By default blank 0 has choices a and b, blank 1 has c and d, and a and c are correct. */
export function buildMultiBlankQuestion(
  overrides: Partial<Question> = {},
): Question {
  return buildQuestion({
    format: 'multiBlank',
    stem: 'Fill (i) _____ and (ii) _____.',
    choices: ['a', 'b', 'c', 'd'].map((id, index) =>
      buildChoice({ id, blankIndex: Math.floor(index / 2) }),
    ),
    correctChoiceIds: ['a', 'c'],
    ...overrides,
  });
}

export function buildQuestions(
  count: number,
  overrides: Partial<Question> = {},
): Question[] {
  return Array.from({ length: count }, () => buildQuestion(overrides));
}

export function buildPassage(overrides: Partial<Passage> = {}): Passage {
  return {
    id: 'passage',
    text: 'The text of a passage.',
    chart: null,
    ...overrides,
  };
}

export function buildTip(overrides: Partial<Tip> = {}): Tip {
  return {
    id: buildUuid(),
    category: 'Pacing',
    title: 'The title of a tip',
    body: 'The body of a tip.',
    sortOrder: 0,
    subjectId: null,
    retired: false,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Unless `records` has subjects, adds an active subject for each `subjectId` of its questions. */
export function buildContent(
  records: Partial<ContentRecords> = {},
): ContentRecords {
  const subjectIds = [
    ...new Set(records.questions?.map(question => question.subjectId)),
  ];
  const subjects = subjectIds.map((id, sortOrder) =>
    buildSubject({ id, name: id, sortOrder }),
  );
  return { subjects, questions: [], passages: [], tips: [], ...records };
}

export function buildCatalog(records: Partial<ContentRecords> = {}): Catalog {
  return createCatalog(buildContent(records));
}
