import type { AuthorizedClient } from '../api/AuthorizedClient';
import type { Logger } from '../serviceDependencies';
import type { UserRepository } from '../storage/UserRepository';

export interface SyncContext {
  repository: UserRepository;
  client: AuthorizedClient;
  logger: Logger;
  /** Resolves only when the catalog has all of `questionIds`. */
  ensureQuestionsCached: (questionIds: string[]) => Promise<void>;
}
