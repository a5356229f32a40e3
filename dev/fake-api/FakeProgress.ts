import { gradeAnswer } from '../../src/domain/grading';
import type { Schemas } from '../../src/services/api/Api';
import { ApiError } from '../../src/services/api/apiErrors';
import type { FakeContent } from './FakeContent';

const STATUS_ORDER = ['inProgress', 'abandoned', 'completed'];
/** Small, so that most restores take several pages. */
const REVISIONS_PER_PAGE = 10;
const UNANSWERED_FIELDS = {
  pickedChoiceId: null,
  pickedChoiceIds: null,
  correct: null,
  answeredAt: null,
  localDate: null,
  durationMs: null,
};

/** One account's rows. */
export class FakeProgress {
  readonly sessions = new Map<string, Schemas['TestSession']>();
  readonly favourites = new Map<string, Schemas['Favourite']>();
  readonly reports = new Map<string, Schemas['ReportRequest']>();
  private readonly tombstones = new Map<string, { sessionId: string }>();
  private preferences: Schemas['Preferences'] = {
    examDate: null,
    dailyGoal: null,
  };
  private readonly rowRevisions = new WeakMap<object, number>();
  private revision = 0;

  constructor(private readonly content: FakeContent) {}

  saveSession(id: string, request: Schemas['SessionRequest']): void {
    const { status, sourceSessionId = null, completedAt = null } = request;
    if (
      request.items.some(item => !this.content.findQuestion(item.questionId))
    ) {
      throw new ApiError(422, 'invalidRequest');
    }
    this.revision += 1;
    const session = this.sessions.get(id);
    if (!session && !this.tombstones.has(id)) {
      const items = request.items.map(item => ({
        ...item,
        ...UNANSWERED_FIELDS,
      }));
      this.sessions.set(
        id,
        this.markChanged({
          ...request,
          id,
          sourceSessionId,
          completedAt,
          currentIndex: 0,
          items,
        }),
      );
    } else if (
      session &&
      STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(session.status)
    ) {
      this.markChanged(Object.assign(session, { status, completedAt }));
    }
  }

  recordAnswers(
    answers: Schemas['AnswerRequest'][],
  ): Schemas['AnswerResult'][] {
    this.revision += 1;
    return answers.map(answer => {
      const outcome = this.recordAnswer(answer);
      const reason =
        outcome === 'rejected'
          ? 'no item has this sessionId and questionId'
          : null;
      return {
        sessionId: answer.sessionId,
        questionId: answer.questionId,
        outcome,
        reason,
      };
    });
  }

  saveFavourite(questionId: string, favourite: boolean): void {
    this.revision += 1;
    this.favourites.set(
      questionId,
      this.markChanged({ questionId, favourite }),
    );
  }

  savePreferences(preferences: Schemas['Preferences']): void {
    this.revision += 1;
    this.preferences = this.markChanged({ ...preferences });
  }

  deleteHistory(
    keepFavourites: boolean,
    selection: Schemas['HistoryResetRequest'],
  ): void {
    this.revision += 1;
    for (const sessionId of selection.sessionIds) {
      this.sessions.delete(sessionId);
      if (!this.tombstones.has(sessionId)) {
        this.tombstones.set(sessionId, this.markChanged({ sessionId }));
      }
    }
    if (!keepFavourites) {
      selection.favouriteQuestionIds.forEach(questionId =>
        this.saveFavourite(questionId, false),
      );
    }
  }

  getPage(afterRevision: number): Schemas['ProgressPage'] {
    const revision = Math.min(
      afterRevision + REVISIONS_PER_PAGE,
      this.revision,
    );
    const isInPage = (row: object): boolean => {
      const rowRevision = this.rowRevisions.get(row) ?? 0;
      return rowRevision > afterRevision && rowRevision <= revision;
    };
    return {
      revision,
      hasMore: revision < this.revision,
      sessions: [...this.sessions.values()].filter(isInPage),
      favourites: [...this.favourites.values()].filter(isInPage),
      deletedSessionIds: [...this.tombstones.values()]
        .filter(isInPage)
        .map(row => row.sessionId),
      preferences: isInPage(this.preferences) ? this.preferences : null,
    };
  }

  private markChanged<Row extends object>(row: Row): Row {
    this.rowRevisions.set(row, this.revision);
    return row;
  }

  private recordAnswer(
    answer: Schemas['AnswerRequest'],
  ): Schemas['AnswerResult']['outcome'] {
    if (this.tombstones.has(answer.sessionId)) {
      return 'duplicate';
    }
    const session = this.sessions.get(answer.sessionId);
    const item = session?.items.find(
      ({ questionId }) => questionId === answer.questionId,
    );
    const question = this.content.findQuestion(answer.questionId);
    if (!session || !item || !question) {
      return 'rejected';
    }
    if (item.answeredAt !== null) {
      return 'duplicate';
    }
    item.pickedChoiceId = answer.pickedChoiceId ?? null;
    item.pickedChoiceIds = answer.pickedChoiceIds ?? null;
    item.correct = gradeAnswer(
      question,
      answer.pickedChoiceIds ?? [answer.pickedChoiceId ?? ''],
    );
    item.answeredAt = answer.answeredAt;
    item.localDate =
      answer.localDate ?? answer.answeredAt.slice(0, 'YYYY-MM-DD'.length);
    item.durationMs = answer.durationMs ?? null;
    session.currentIndex =
      session.items.find(({ answeredAt }) => answeredAt === null)?.position ??
      session.items.length;
    this.markChanged(session);
    return 'accepted';
  }
}
