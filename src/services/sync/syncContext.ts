import type { AuthorizedClient } from '../api/AuthorizedClient';
import type { Logger } from '../serviceDependencies';
import type { UserRepository } from '../storage/UserRepository';

export interface SyncContext {
  repository: UserRepository;
  client: AuthorizedClient;
  logger: Logger;
  /** Syncs the content if the catalog lacks any of `questionIds`. */
  ensureQuestionsCached: (questionIds: string[]) => Promise<void>;
}
