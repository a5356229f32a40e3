import type { ContentRecords } from '../../src/domain/catalog';
import { indexById } from '../../src/domain/collections';
import type { Question } from '../../src/domain/contentTypes';
import type { Schemas } from '../../src/services/api/Api';

const FIRST_VERSION_TIME = Date.parse('2026-01-01T12:00:00.000Z');

function toApiQuestion({
  correctChoiceIds,
  ...fields
}: Question): Schemas['Question'] {
  return fields.format === 'singleChoice'
    ? {
        ...fields,
        correctChoiceId: correctChoiceIds[0] ?? null,
        correctChoiceIds: null,
      }
    : { ...fields, correctChoiceId: null, correctChoiceIds };
}

/** The question bank, as a list of versions that each hold their changed records. */
export class FakeContent {
  private readonly versions: (Partial<ContentRecords> & {
    publishedAt: string;
  })[] = [];
  private readonly questionsById = new Map<string, Question>();

  /** Adds or replaces `records`, and returns the new `contentVersion`. */
  updateRecords(records: Partial<ContentRecords>): number {
    const publishedAt = new Date(
      FIRST_VERSION_TIME + this.versions.length * 1000,
    ).toISOString();
    records.questions?.forEach(question =>
      this.questionsById.set(question.id, question),
    );
    return this.versions.push({ ...records, publishedAt });
  }

  findQuestion(questionId: string): Question | undefined {
    return this.questionsById.get(questionId);
  }

  getChanges(since: string | null): Schemas['ContentResponse'] {
    const versions = this.versions.filter(
      ({ publishedAt }) => since === null || publishedAt > since,
    );
    const listLatest = <T extends { id: string }>(
      getRecords: (version: Partial<ContentRecords>) => T[] | undefined,
    ): T[] => [
      ...indexById(
        versions.flatMap(version => getRecords(version) ?? []),
      ).values(),
    ];
    return {
      contentVersion: this.versions.length,
      publishedAt: this.versions.at(-1)?.publishedAt ?? null,
      subjects: listLatest(version => version.subjects),
      passages: listLatest(version => version.passages),
      questions: listLatest(version => version.questions).map(toApiQuestion),
      tips: listLatest(version => version.tips),
    };
  }
}
