import type { ContentRecords } from '../../src/domain/catalog';
import type { Choice, Question } from '../../src/domain/contentTypes';
import {
  buildChoice,
  buildPassage,
  buildQuestion,
  buildSubject,
  buildTip,
} from '../testing/contentBuilders';

/** Each choice's id is its text. */
function buildWordChoices(
  correctWords: string[],
  incorrectWords: string[],
  blankIndex: number | null = null,
): Choice[] {
  return [...correctWords, ...incorrectWords].map(word =>
    buildChoice({
      id: word,
      text: word,
      explanation: correctWords.includes(word)
        ? null
        : `The text gives no support for “${word}”.`,
      blankIndex,
    }),
  );
}

function buildEquation(solution: number): Question {
  return buildQuestion({
    subjectId: 'algebra',
    topic: 'Linear equations',
    stem: `If x + 4 = ${solution + 4}, what is the value of x?`,
    choices: [
      buildChoice({ id: 'a', text: `x = ${solution}` }),
      buildChoice({
        id: 'b',
        text: `x = ${solution + 4}`,
        explanation: 'This is the value of x + 4.',
      }),
      buildChoice({
        id: 'c',
        text: `x = ${solution + 8}`,
        explanation: 'This adds 4 instead of subtracting it.',
      }),
    ],
    correctChoiceIds: ['a'],
    rationale: 'Subtract 4 from both sides.',
    difficulty: 1 + (solution % 5),
  });
}

export const SEED_CONTENT: ContentRecords = {
  subjects: [
    buildSubject({
      id: 'text-completion',
      name: 'Text Completion',
      section: 'verbal',
      sortOrder: 0,
    }),
    buildSubject({
      id: 'sentence-equivalence',
      name: 'Sentence Equivalence',
      section: 'verbal',
      sortOrder: 1,
    }),
    buildSubject({
      id: 'reading-comprehension',
      name: 'Reading Comprehension',
      section: 'verbal',
      sortOrder: 2,
    }),
    buildSubject({
      id: 'algebra',
      name: 'Algebra',
      section: 'quantitative',
      sortOrder: 3,
    }),
  ],
  passages: [
    buildPassage({
      id: 'tide-mills',
      text: 'Tide mills were dependable, but their hours shifted with the moon. Historians who praise them tend to overlook what that cost the millers.',
    }),
  ],
  questions: [
    buildQuestion({
      subjectId: 'text-completion',
      topic: 'Two blanks',
      format: 'multiBlank',
      stem: 'Although the first draft was (i) _____, careful cutting made the final essay admirably (ii) _____.',
      choices: [
        ...buildWordChoices(['verbose'], ['terse', 'lucid'], 0),
        ...buildWordChoices(['concise'], ['rambling', 'ornate'], 1),
      ],
      correctChoiceIds: ['verbose', 'concise'],
      rationale: 'Cutting turns a wordy draft into a brief one.',
    }),
    buildQuestion({
      subjectId: 'sentence-equivalence',
      topic: 'Synonyms',
      format: 'multiSelect',
      stem: 'The treasurer was so _____ that she reused every envelope.',
      choices: buildWordChoices(
        ['frugal', 'thrifty'],
        ['lavish', 'candid', 'aloof', 'hasty'],
      ),
      correctChoiceIds: ['frugal', 'thrifty'],
      requiredChoiceCount: 2,
      rationale: 'Reusing envelopes shows care with money.',
    }),
    buildQuestion({
      subjectId: 'reading-comprehension',
      topic: 'Attitude',
      passageId: 'tide-mills',
      stem: 'The author’s attitude toward the historians is best described as',
      choices: buildWordChoices(['critical'], ['admiring', 'indifferent']),
      correctChoiceIds: ['critical'],
      rationale: 'The author says that they overlook a cost.',
    }),
    ...Array.from({ length: 10 }, (_, index) => buildEquation(index + 1)),
  ],
  tips: [
    buildTip({
      category: 'Pacing',
      title: 'Answer every question',
      body: 'A wrong answer costs no more than a blank one, so **always guess**.',
      sortOrder: 0,
    }),
    buildTip({
      category: 'Quantitative',
      title: 'Work back from the choices',
      body: '## Start in the middle\n\nTry the middle value first, then move up or down.',
      sortOrder: 1,
      subjectId: 'algebra',
    }),
  ],
};
