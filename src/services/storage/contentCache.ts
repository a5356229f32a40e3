import type { ContentRecords } from '../../domain/catalog';
import type { Transaction } from './LocalDatabase';

export const CONTENT_TYPES = [
  'subjects',
  'questions',
  'passages',
  'tips',
] as const;

type ContentType = (typeof CONTENT_TYPES)[number];

const CONTENT_PREFIX = 'content/';
const META_KEY = `${CONTENT_PREFIX}meta`;
/** A UTF-16 code unit takes up to 3 bytes in UTF-8, so a chunk stays under 500 KB. */
const MAX_CHUNK_LENGTH = 160_000;

export interface ContentMeta {
  contentVersion: number;
  /** The server's time of the cached publish, and the `since` cursor of the next request. */
  publishedAt: string | null;
  /** The device's time of the last successful sync. For display only. */
  lastCheckedAt: string | null;
}

export const EMPTY_CONTENT_META: ContentMeta = {
  contentVersion: 0,
  publishedAt: null,
  lastCheckedAt: null,
};

export interface CachedContent {
  meta: ContentMeta;
  records: ContentRecords;
}

function getChunkPrefix(contentType: ContentType): string {
  return `${CONTENT_PREFIX}${contentType}/`;
}

function splitIntoChunks(records: readonly object[]): object[][] {
  const chunks: object[][] = [];
  let chunkLength = 0;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length + ','.length;
    const chunk = chunks.at(-1);
    if (chunk && chunkLength + recordLength <= MAX_CHUNK_LENGTH) {
      chunk.push(record);
      chunkLength += recordLength;
    } else {
      chunks.push([record]);
      chunkLength = recordLength;
    }
  }
  return chunks;
}

export async function readContent(
  transaction: Transaction,
): Promise<CachedContent> {
  const values = await transaction.readValues(CONTENT_PREFIX);

  function joinChunks<Type extends ContentType>(
    contentType: Type,
  ): ContentRecords[Type] {
    const prefix = getChunkPrefix(contentType);
    const chunks: unknown[] = [];
    while (values.has(`${prefix}${chunks.length}`)) {
      chunks.push(values.get(`${prefix}${chunks.length}`));
    }
    return chunks.flat() as ContentRecords[Type];
  }

  return {
    meta: (values.get(META_KEY) ?? EMPTY_CONTENT_META) as ContentMeta,
    records: {
      subjects: joinChunks('subjects'),
      questions: joinChunks('questions'),
      passages: joinChunks('passages'),
      tips: joinChunks('tips'),
    },
  };
}

/** Atomically replaces the metadata and the chunks of `changedTypes`. */
export async function writeContent(
  transaction: Transaction,
  { meta, records }: CachedContent,
  changedTypes: readonly ContentType[],
): Promise<void> {
  const values: Record<string, unknown> = { [META_KEY]: meta };
  const previousKeys: string[] = [];
  for (const contentType of changedTypes) {
    const prefix = getChunkPrefix(contentType);
    previousKeys.push(...(await transaction.listKeys(prefix)));
    splitIntoChunks(records[contentType]).forEach((chunk, chunkIndex) => {
      values[`${prefix}${chunkIndex}`] = chunk;
    });
  }
  await transaction.commit({
    values,
    removedKeys: previousKeys.filter(key => !(key in values)),
  });
}
