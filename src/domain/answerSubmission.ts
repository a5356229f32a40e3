import { isSelectionComplete } from './choiceSelection';
import type { Question } from './contentTypes';
import { gradeAnswer } from './grading';
import { MAX_DURATION_MS } from './limits';
import { toLocalDate } from './localDate';
import type { Answer, TestSession } from './progressTypes';

interface AnswerOptions {
  pickedChoiceIds: readonly string[];
  durationMs: number | null;
  now: Date;
  latestAnsweredAt: string | null;
}

/** Orders a new answer after all known answers, even if the clock was set back. */
function computeAnsweredAt(now: Date, latestAnsweredAt: string | null): string {
  const earliestTime =
    latestAnsweredAt === null ? 0 : Date.parse(latestAnsweredAt) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

function clampDuration(durationMs: number): number {
  return Math.min(Math.max(Math.round(durationMs), 0), MAX_DURATION_MS);
}

export function createAnswer(
  question: Question,
  { pickedChoiceIds, durationMs, now, latestAnsweredAt }: AnswerOptions,
): Answer {
  if (!isSelectionComplete(question, pickedChoiceIds)) {
    throw new RangeError(
      `pickedChoiceIds [${pickedChoiceIds}] is not a complete selection for question ${question.id}`,
    );
  }
  return {
    pickedChoiceIds: [...pickedChoiceIds].sort(),
    correct: gradeAnswer(question, pickedChoiceIds),
    answeredAt: computeAnsweredAt(now, latestAnsweredAt),
    localDate: toLocalDate(now),
    durationMs: durationMs === null ? null : clampDuration(durationMs),
  };
}

/** Returns `session` with `answer` at `position`. The last answer completes the session. */
export function applyAnswer(
  session: TestSession,
  position: number,
  answer: Answer,
): TestSession {
  const items = session.items.map(item =>
    item.position === position ? { ...item, answer } : item,
  );
  return items.every(item => item.answer !== null)
    ? { ...session, items, status: 'completed', completedAt: answer.answeredAt }
    : { ...session, items };
}
