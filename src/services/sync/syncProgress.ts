import { flushOutbox } from './flushOutbox';
import { buildPageChange } from './pulledPage';
import type { SyncContext } from './syncContext';

/** Pulls one page. Returns whether it was the last page and was saved. */
async function pullPage({
  repository,
  client,
  ensureQuestionsCached,
}: SyncContext): Promise<boolean> {
  const { revision } = repository.values.syncState;
  const page = await client.sendRequest(api => api.getProgress(revision));
  // Another device may have newer content. A session is never stored without its questions.
  await ensureQuestionsCached(
    page.sessions.flatMap(session =>
      session.items.map(item => item.questionId),
    ),
  );

  let isPageCurrent = false;
  await repository.update(() => {
    // The page lacks any write that was queued meanwhile, and would overwrite its local record.
    isPageCurrent = repository.outbox.size === 0;
    return isPageCurrent ? buildPageChange(page, repository) : null;
  });
  return isPageCurrent && !page.hasMore;
}

/** One run of the sync loop: sends the outbox, then pulls. Runs must not overlap. */
export async function syncProgress(context: SyncContext): Promise<void> {
  let isUpToDate = false;
  while (!isUpToDate) {
    await flushOutbox(context);
    isUpToDate = await pullPage(context);
  }
}
